import { createI18n } from './createI18n';
import { LOCALES } from './locales';
import polish from './locales/pl/ui.json';

function createTestI18n(languageTag, uses24HourClock = true) {
  return createI18n({ languageTags: [languageTag], regionCode: 'US', uses24HourClock });
}

test('loads a different translation for each locale', () => {
  const names = LOCALES.map((locale) => createTestI18n(locale).t('common.languageName'));

  expect(new Set(names).size).toBe(LOCALES.length);
});

test('does not evaluate the translation of an inactive locale', () => {
  const evaluateFrench = jest.fn();

  jest.isolateModules(() => {
    jest.doMock('./locales/fr', evaluateFrench);
    jest.requireActual('./createI18n').createI18n({ languageTags: ['de'], regionCode: 'DE' });
  });
  jest.dontMock('./locales/fr');

  expect(evaluateFrench).not.toHaveBeenCalled();
});

test.each([
  ['en-US', 'January 9'],
  ['en-GB', '9 January'],
  ['de-AT', '9. Jänner'],
  ['ja-JP', '1月9日'],
])('formats a date for %s as %s', (languageTag, expectedText) => {
  expect(createTestI18n(languageTag).formatDate('2027-01-09', 'dayAndMonth')).toBe(expectedText);
});

test('follows the device’s 12-hour setting', () => {
  expect(createTestI18n('en-US', false).formatTime('19:30')).toMatch(/^7:30\sPM$/);
});

test('writes interpolated numbers in the region’s digits', () => {
  expect(createTestI18n('ar-EG').t('today.duration', { minutes: 10 })).toContain('١٠');
});

test('selects the language’s plural form', () => {
  const expectedText = polish.progress.actCount_few.replace('{{count, number}}', '3');

  expect(createTestI18n('pl').t('progress.actCount', { count: 3 })).toBe(expectedText);
});

test('quotes the user’s text in the locale’s marks without interpreting it', () => {
  expect(createTestI18n('de').formatQuote('{{count}} $t(x) <b>')).toBe('„{{count}} $t(x) <b>“');
});

test('does not double the quotation marks that the user typed', () => {
  expect(createTestI18n('en').formatQuote('"Call me"')).toBe('"Call me"');
});
