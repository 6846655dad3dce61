import { existsSync, readFileSync } from 'node:fs';
import { LOCALES, type Locale } from '../../src/i18n/locales';
import type englishStrings from '../../src/i18n/locales/en/native.json';
import {
  ANDROID_RESOURCE_DIRECTORY,
  convertToSnakeCase,
  formatAndroidResources,
  type GeneratedFile,
} from './generatedFiles';

type Strings = Record<string, string>;

function getSourcePath(locale: Locale): string {
  return `src/i18n/locales/${locale}/native.json`;
}

/** Returns the resource qualifier of `locale`. Android uses the legacy code for Indonesian. */
export function getAndroidQualifier(locale: Locale): string {
  const qualifiersByLocale: Partial<Record<Locale, string>> = {
    id: 'in',
    'pt-BR': 'pt-rBR',
    'zh-Hans': 'b+zh+Hans',
    'zh-Hant': 'b+zh+Hant',
  };
  return qualifiersByLocale[locale] ?? locale;
}

export function escapeIosString(text: string): string {
  return text.replace(/["\\]/g, '\\$&').replace(/\n/g, '\\n');
}

export function escapeAndroidString(text: string): string {
  return text
    .replace(/["'\\]|^[@?]/g, '\\$&')
    .replace(/\n/g, '\\n')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;');
}

function createIosFile(locale: Locale, path: string, strings: Strings): GeneratedFile {
  const lines = Object.entries(strings).map(
    ([key, text]) => `"${key}" = "${escapeIosString(text)}";\n`,
  );
  return { path, content: `/* Generated from ${getSourcePath(locale)}. */\n${lines.join('')}` };
}

function createAndroidFile(locale: Locale, strings: Strings): GeneratedFile {
  const directory = locale === 'en' ? 'values' : `values-${getAndroidQualifier(locale)}`;
  const elements = Object.entries(strings).map(
    ([key, text]) =>
      `<string name="${convertToSnakeCase(key)}">${escapeAndroidString(text)}</string>`,
  );
  return {
    path: `${ANDROID_RESOURCE_DIRECTORY}/${directory}/widget_strings.xml`,
    content: formatAndroidResources(getSourcePath(locale), elements),
  };
}

function createLocaleFiles(locale: Locale): GeneratedFile[] {
  const strings = JSON.parse(readFileSync(getSourcePath(locale), 'utf8')) as typeof englishStrings;
  const { faceIdUsage, ...widgetStrings } = strings;
  return [
    createIosFile(locale, `ios/CareHabit/${locale}.lproj/InfoPlist.strings`, {
      NSFaceIDUsageDescription: faceIdUsage,
    }),
    createIosFile(locale, `ios/CareHabitWidget/${locale}.lproj/Localizable.strings`, widgetStrings),
    createAndroidFile(locale, widgetStrings),
  ];
}

/** Returns both platforms' string files for every locale that has a native.json. */
export function createStringFiles(): GeneratedFile[] {
  return LOCALES.filter((locale) => existsSync(getSourcePath(locale))).flatMap(createLocaleFiles);
}
