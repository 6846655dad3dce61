import { basename, dirname, parse } from 'node:path';
import {
  ANDROID_RESOURCES,
  excludeValues,
  findCaptures,
  KOTLIN_SOURCES,
  listFiles,
  readSources,
  readXmlElements,
} from './projectFiles';

const xmlSource = readSources('android/app/src', /\.xml$/);
const kotlinSource = readSources(KOTLIN_SOURCES, /\.kt$/);

/** Returns the resources that the file at `path` defines, each as `type/name`. */
function listFileResources(path) {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${parse(path).name}`];
  }
  return ['bool', 'color', 'dimen', 'item', 'string', 'style'].flatMap((tagName) =>
    readXmlElements(path, tagName)
      .map(({ name, type = tagName }) => `${type}/${name}`)
      // An item without a type is an attribute of a style.
      .filter((resource) => !resource.startsWith('item/')),
  );
}

const definedResources = [
  ...listFiles(ANDROID_RESOURCES).flatMap(listFileResources),
  ...findCaptures(xmlSource, /@\+(id\/\w+)/g),
];

const referencedResources = [
  ...findCaptures(xmlSource, /@(\w+\/\w+)/g),
  ...findCaptures(kotlinSource, /(?<!android\.)\bR\.(\w+\.\w+)/g).map((id) => id.replace('.', '/')),
];

test('every XML file is well-formed', () => {
  const paths = listFiles('android/app/src', /\.xml$/);

  expect(() => paths.forEach((path) => readXmlElements(path, '*'))).not.toThrow();
});

test("every referenced resource is defined, except AppCompat's", () => {
  const ownResources = referencedResources.filter((resource) => !resource.includes('/abc_'));

  expect(excludeValues(ownResources, definedResources)).toEqual([]);
});

test("every defined resource is referenced, except the resource shrinker's rules", () => {
  expect(excludeValues(definedResources, referencedResources)).toEqual(['raw/com_carehabit_keep']);
});

test('the notification icon is kept from resource shrinking', () => {
  const [rules] = readXmlElements(`${ANDROID_RESOURCES}/raw/com_carehabit_keep.xml`, 'resources');

  expect(rules['tools:keep']).toBe('@drawable/ic_notification');
});

test('widget layouts use only elements that RemoteViews supports', () => {
  const tagNames = findCaptures(readSources(ANDROID_RESOURCES, /layout\/widget_/), /<([\w.]+)/g);
  const supportedTagNames = ['FrameLayout', 'ImageView', 'LinearLayout', 'TextView', 'include'];

  expect(excludeValues(tagNames, supportedTagNames)).toEqual([]);
});
