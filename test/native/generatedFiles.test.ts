import { createColorFiles } from '../../scripts/native/colorFiles';
import {
  createStringFiles,
  escapeAndroidString,
  escapeIosString,
} from '../../scripts/native/stringFiles';
import { ANDROID_RESOURCES, readText, readXmlElements } from './projectFiles';

function listOutdatedPaths(files) {
  return files.filter(({ path, content }) => readText(path) !== content).map(({ path }) => path);
}

test('the output of `npm run native:strings` is current', () => {
  expect(listOutdatedPaths(createStringFiles())).toEqual([]);
});

test('the output of `npm run native:colors` is current', () => {
  expect(listOutdatedPaths(createColorFiles())).toEqual([]);
});

test('the adaptive icon has the background color of icon.svg', () => {
  const { fill } = readXmlElements('assets/icon.svg', 'rect').find(({ id }) => id === 'background');

  expect(readText(`${ANDROID_RESOURCES}/values/ic_launcher_background.xml`)).toContain(fill);
});

test.each([
  ["l'app", "l\\'app"],
  ['"Today"', '\\"Today\\"'],
  ['a\\b', 'a\\\\b'],
  ['a\nb', 'a\\nb'],
  ['@home?', '\\@home?'],
  ['a & <b', 'a &amp; &lt;b'],
])('escapes %j for an Android string resource', (text, expectedText) => {
  expect(escapeAndroidString(text)).toBe(expectedText);
});

test.each([
  ['"Today"', '\\"Today\\"'],
  ['a\\b', 'a\\\\b'],
  ['a\nb', 'a\\nb'],
])('escapes %j for an iOS strings file', (text, expectedText) => {
  expect(escapeIosString(text)).toBe(expectedText);
});
