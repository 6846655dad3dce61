import type { CareItemInput, SpecialDayInput } from '../../src/domain/schemas';

export const SAMPLE_CARE_ITEMS: readonly Omit<CareItemInput, 'heardOn'>[] = [
  {
    category: 'boundary',
    partnerWords: 'Please don’t plan surprises for me. They make me anxious.',
    topics: ['surprises'],
    note: '',
  },
  {
    category: 'like',
    partnerWords: 'Tea before anyone talks to me.',
    topics: ['food'],
    note: 'Earl Grey, no sugar',
  },
  {
    category: 'ask',
    partnerWords: 'Text me when you’re running late.',
    topics: ['messaging'],
    note: '',
  },
  { category: 'dislike', partnerWords: 'Being rushed out of the door.', topics: [], note: '' },
  {
    category: 'like',
    partnerWords: 'Slow walks with no destination.',
    topics: ['goingOut'],
    note: 'The canal path',
  },
  { category: 'ask', partnerWords: 'Ask before you try to fix it.', topics: [], note: '' },
];

export const SAMPLE_SPECIAL_DAYS: readonly Omit<SpecialDayInput, 'month'>[] = [
  { label: 'The day we met', window: 'late', headsUp: true },
  { label: 'Birthday', window: 'early', headsUp: true },
  { label: 'A year since the move', window: 'unknown', headsUp: false },
];

export const SAMPLE_NOTES = [
  'I wanted to jump in with advice. Waited.',
  'Took two minutes and changed the whole evening.',
  'Harder to start than to do.',
  'We ended up talking for an hour. I had forgotten how much I like that.',
  'Next time, put the phone in the other room first.',
  'I was tired and it showed. Said so, which helped.',
];
