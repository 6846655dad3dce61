import { existsSync } from 'node:fs';
import { getAndroidQualifier } from '../../scripts/native/stringFiles';
import { LOCALES } from '../../src/i18n/locales';
import {
  ANDROID_RESOURCES,
  excludeValues,
  findCaptures,
  IOS_TARGETS,
  KOTLIN_SOURCES,
  readPlist,
  readText,
  readXmlElements,
} from './projectFiles';
import { project } from './xcodeProject';

test.each(IOS_TARGETS)("CFBundleLocalizations of %s lists the app's locales", (targetName) => {
  expect(readPlist(`ios/${targetName}/Info.plist`).CFBundleLocalizations).toEqual(LOCALES);
});

test("the Xcode project's known regions are the app's locales", () => {
  expect(project.knownRegions).toEqual([...LOCALES, 'Base']);
});

test("Android's locale config lists the app's locales", () => {
  const elements = readXmlElements(`${ANDROID_RESOURCES}/xml/locale_config.xml`, 'locale');

  expect(elements.map((element) => element['android:name'])).toEqual(LOCALES);
});

test("Gradle's locale filters keep the app's locales", () => {
  const [filters] = findCaptures(readText('android/app/build.gradle'), /localeFilters([^)]+)/g);

  expect(findCaptures(filters, /"(.+?)"/g)).toEqual(LOCALES.map(getAndroidQualifier));
});

test("Android selects the layout direction among the app's languages", () => {
  const [languages] = findCaptures(readText(`${KOTLIN_SOURCES}/AppLanguage.kt`), /setOf([^)]+)/g);
  const expectedLanguages = new Set(LOCALES.map((locale) => locale.split('-')[0]));

  expect(new Set(findCaptures(languages, /"(\w+)"/g))).toEqual(expectedLanguages);
});

test('Android has widget strings for every translated locale', () => {
  const paths = excludeValues(LOCALES, ['en']).map(
    (locale) => `${ANDROID_RESOURCES}/values-${getAndroidQualifier(locale)}/widget_strings.xml`,
  );

  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});
