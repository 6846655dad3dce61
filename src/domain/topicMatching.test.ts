import englishKeywords from '../i18n/locales/en/topicKeywords.json';
import { TOPICS, type Topic } from './enums';
import { createTopicMatcher, type MatchMode } from './topicMatching';

function createKeywordList(
  keywords: Partial<Record<Topic, string>>,
  matchMode: MatchMode = 'wordPrefix',
) {
  const entries = TOPICS.map((topic) => [topic, keywords[topic] ?? '']);
  return { keywordsByTopic: Object.fromEntries(entries) as Record<Topic, string>, matchMode };
}

describe('createTopicMatcher', () => {
  describe('in wordPrefix mode', () => {
    const matchTopics = createTopicMatcher([
      createKeywordList({
        touch: 'cuddl, kiss, Câlin',
        publicAttention: 'on the spot',
        messaging: 'don’t call',
        money: 'argent, rent',
        personalHistory: 'ex$ , childhood',
      }),
    ]);

    test.each([
      ['matches the start of a word', 'No cuddling', ['touch']],
      ['ignores the middle of a word', 'My parents', []],
      ['ignores case and accents', 'DES CALINS', ['touch']],
      ['matches a phrase across punctuation', 'On-the-spot questions', ['publicAttention']],
      ['ignores part of a phrase', 'The spot by the lake', []],
      ['matches a whole-word keyword', 'Not my ex.', ['personalHistory']],
      ['ignores a whole-word keyword in a longer word', 'Exercise', []],
      ['matches a whole word before a possessive', 'My ex’s name', ['personalHistory']],
      ['matches a word after an elided article', "L'argent", ['money']],
      ['matches text with a missing apostrophe', 'dont call late', ['messaging']],
      ['lists a topic once', 'Kisses and cuddles', ['touch']],
      ['lists topics in TOPICS order', 'Rent and kisses', ['touch', 'money']],
      ['returns no topics for empty text', '', []],
    ])('%s', (_name, text, expectedTopics) => {
      expect(matchTopics(text)).toEqual(expectedTopics);
    });
  });

  describe('in substring mode', () => {
    const matchTopics = createTopicMatcher([
      createKeywordList(
        { touch: 'ハグ, キス', gifts: '礼物', work: 'عمل', family: 'أم$', food: '차' },
        'substring',
      ),
    ]);

    test.each([
      ['matches inside Japanese text', '急にハグしないで', ['touch']],
      ['matches inside Chinese text', '不要给我买礼物了', ['gifts']],
      ['matches before a Korean particle', '녹차를 좋아해', ['food']],
      ['matches after an Arabic article', 'في العمل', ['work']],
      ['distinguishes voiced from unvoiced kana', 'キズ', []],
      ['ignores part of a Hangul syllable', '창문', []],
      ['ignores a whole-word keyword in a longer word', 'أمام الناس', []],
    ])('%s', (_name, text, expectedTopics) => {
      expect(matchTopics(text)).toEqual(expectedTopics);
    });
  });

  test('combines the topics of all lists', () => {
    const matchTopics = createTopicMatcher([
      createKeywordList({ gifts: 'regalo' }),
      createKeywordList({ photos: 'selfie' }),
    ]);

    expect(matchTopics('Ni regalos ni selfies')).toEqual(['gifts', 'photos']);
  });

  test('applies each list’s own matchMode', () => {
    const matchTopics = createTopicMatcher([
      createKeywordList({ gifts: '礼物' }, 'substring'),
      createKeywordList({ money: 'rent' }, 'wordPrefix'),
    ]);

    expect(matchTopics('parents 的礼物')).toEqual(['gifts']);
  });

  test.each(['，', '、', '،'])('splits keywords at %s', (comma) => {
    const matchTopics = createTopicMatcher([createKeywordList({ touch: `hug${comma}kiss` })]);

    expect(matchTopics('kiss')).toEqual(['touch']);
  });

  test('ignores empty keywords', () => {
    const matchTopics = createTopicMatcher([createKeywordList({ touch: 'hug, , $,' })]);

    expect(matchTopics('Anything')).toEqual([]);
  });
});

describe('English keywords', () => {
  const matchTopics = createTopicMatcher([
    { keywordsByTopic: englishKeywords, matchMode: 'wordPrefix' },
  ]);

  test.each(TOPICS)('%s has at least 50 keywords', (topic) => {
    expect(englishKeywords[topic].split(', ').length).toBeGreaterThanOrEqual(50);
  });

  test.each(TOPICS)('%s has no duplicate keyword', (topic) => {
    const keywords = englishKeywords[topic].split(', ');

    expect(keywords).toEqual([...new Set(keywords)]);
  });

  test.each([
    ['touch', 'I’m not a hugger first thing in the morning'],
    ['touch', 'I love it when you play with my hair'],
    ['surprises', 'Please don’t spring things on me'],
    ['surprises', 'I need a heads-up when plans change'],
    ['gifts', 'Don’t get me anything this year'],
    ['gifts', 'Tulips are my favorite'],
    ['publicAttention', 'I hate being put on the spot'],
    ['publicAttention', 'Never correct me in front of people'],
    ['messaging', 'No five-minute voice notes'],
    ['messaging', 'Text me when you’re running late'],
    ['work', 'Stop asking how the job hunt is going'],
    ['work', 'I can’t talk during my shift'],
    ['family', 'Don’t compare me to my mom'],
    ['family', 'One weekend with the in-laws is enough'],
    ['money', 'How much I earn is private'],
    ['money', 'Let me pay my share'],
    ['appearance', 'Don’t tell me I look tired'],
    ['appearance', 'No comments on what I’m wearing'],
    ['food', 'Don’t take things off my plate'],
    ['food', 'Tea before anyone talks to me'],
    ['pastConflict', 'Don’t throw it back in my face'],
    ['pastConflict', 'I don’t want to rehash old arguments'],
    ['belongings', 'dont go through my stuff'],
    ['belongings', 'Ask before you borrow anything'],
    ['goingOut', 'Stop dragging me to parties'],
    ['goingOut', 'On Fridays I just want to stay in'],
    ['photos', 'NO PICS OF ME'],
    ['photos', 'I don’t like being filmed'],
    ['friends', 'Girls’ night is just for us'],
    ['friends', 'Don’t tell me who I can hang out with'],
    ['health', 'What I say in therapy stays there'],
    ['health', 'Don’t wake me up on Sundays'],
    ['personalHistory', 'Don’t ask about my ex'],
    ['personalHistory', 'I don’t talk about how I grew up'],
    ['futurePlans', 'I’m not ready to discuss moving in'],
    ['futurePlans', 'Stop asking when we’ll have kids'],
    ['jokes', 'Don’t make fun of my driving'],
    ['jokes', 'No pranks, ever'],
  ])('preselects %s for "%s"', (topic, text) => {
    expect(matchTopics(text)).toContain(topic);
  });

  test.each([
    'Give me a moment before you expect an answer',
    'It’s a huge help when you pick a time',
    'I’ll tell you when I’m ready',
    'I want us to be a team',
    'Just be present with me',
    'Tell me if something is unclear',
    'Don’t interrupt me',
    'Pay attention when I’m talking',
    'I want to spend more time together',
  ])('preselects nothing for "%s"', (text) => {
    expect(matchTopics(text)).toEqual([]);
  });
});
