import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  test.each([
    ['lowercases letters', 'No HUGS', 'no hugs'],
    ['removes accents', 'Café, cumpleaños', 'cafe cumpleanos'],
    ['removes decomposed accents', 'cafe\u0301', 'cafe'],
    ['removes stacked Vietnamese diacritics', 'tiền', 'tien'],
    ['folds Turkish İ and ı to i', 'İş kırık KIRIK', 'is kirik kirik'],
    ['folds ß to ss', 'Spaß SPAẞ', 'spass spass'],
    ['folds ł to l', 'Łaskotać', 'laskotac'],
    ['folds đ to d', 'Đồ đạc', 'do dac'],
    ['folds œ to oe', 'Sœur', 'soeur'],
    ['folds ё to е', 'Ребёнок', 'ребенок'],
    ['folds full-width letters and digits', 'ＬＩＮＥ　２４', 'line 24'],
    ['folds half-width katakana', 'ﾊｸﾞ', 'ハグ'],
    ['removes Arabic vowel marks', 'عَمَل', 'عمل'],
    ['removes the Arabic tatweel', 'عمـــل', 'عمل'],
    ['folds Arabic alef variants', 'أ إ آ ٱ', 'ا ا ا ا'],
    ['folds the Arabic teh marbuta', 'هدية', 'هديه'],
    ['folds the Arabic alef maksura', 'مستشفى', 'مستشفي'],
    ['removes the Devanagari nukta', 'मज़ाक', 'मजाक'],
    ['folds the Devanagari candrabindu', 'माँ', 'मां'],
    ['removes straight and curly apostrophes', "don't don’t don´t", 'dont dont dont'],
    ['separates words at punctuation', 'in-laws/parents…no', 'in laws parents no'],
    ['separates words at non-Latin punctuation', '写真、動画。', '写真 動画'],
    ['separates words at emoji', 'tea❤️hugs', 'tea hugs'],
    ['removes soft hyphens', 'Ge\u00adschenk', 'geschenk'],
    ['collapses and trims whitespace', '  my \n\t stuff ', 'my stuff'],
    ['returns an empty string for text without words', ' ?! ', ''],
  ])('%s', (_name, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  test.each([
    ['Devanagari vowel signs and viramas', 'पैसे दोस्त'],
    ['Japanese voicing marks', 'プレゼント ごはん'],
    ['the Japanese long vowel mark', 'メール'],
    ['Hangul syllables', '깜짝 선물'],
    ['Chinese characters', '礼物 禮物'],
  ])('preserves %s', (_name, text) => {
    expect(normalizeText(text)).toBe(text);
  });
});
