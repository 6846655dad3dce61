import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const IOS_TARGETS = ['CareHabit', 'CareHabitWidget'];
export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const KOTLIN_SOURCES = 'android/app/src/main/java/com/carehabit';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

/** Returns the paths of all files below `directory` that match `pathPattern`. */
export function listFiles(directory, pathPattern = /./) {
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => join(directory, relativePath))
    .filter((path) => pathPattern.test(path) && statSync(path).isFile());
}

/** Returns the concatenated text of all files below `directory` that match `pathPattern`. */
export function readSources(directory, pathPattern) {
  return listFiles(directory, pathPattern).map(readText).join('\n');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Returns the attributes of each `tagName` element. Throws if the XML is malformed. */
export function readXmlElements(path, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const elements = parser.parseFromString(readText(path), 'text/xml').getElementsByTagName(tagName);
  return Array.from(elements, (element) =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}

export function excludeValues(values, excludedValues) {
  return values.filter((value) => !excludedValues.includes(value));
}
