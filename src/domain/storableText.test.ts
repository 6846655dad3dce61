import { replaceUnstorableCharacters } from './storableText';

test.each([
  ['NUL', 'a\0b', 'a\ufffdb'],
  ['a lone high surrogate', 'a\ud83db', 'a\ufffdb'],
  ['a lone low surrogate', 'a\udc69b', 'a\ufffdb'],
  ['a reversed surrogate pair', '\udc69\ud83d', '\ufffd\ufffd'],
  ['a lone surrogate before a pair', '\ud83d👩', '\ufffd👩'],
])('replaces %s', (_name, text, expected) => {
  expect(replaceUnstorableCharacters(text)).toBe(expected);
});

test('keeps emoji sequences and line breaks', () => {
  expect(replaceUnstorableCharacters('Чай\r\n👩‍❤️‍👨')).toBe('Чай\r\n👩‍❤️‍👨');
});
