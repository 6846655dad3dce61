import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  excludeValues,
  KOTLIN_SOURCES,
  readText,
  readXmlElements,
} from './projectFiles';

const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const LIBRARY_MANIFESTS = Object.keys(dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((path) => existsSync(path));

/** Returns the permissions that one of the manifests requests and none removes. */
function listMergedPermissions(manifestPaths) {
  const elements = manifestPaths.flatMap((path) => readXmlElements(path, 'uses-permission'));
  const names = new Set(elements.map((element) => element['android:name']));
  const removedNames = elements
    .filter((element) => element['tools:node'] === 'remove')
    .map((element) => element['android:name']);
  return excludeValues([...names], removedNames).sort();
}

test('a release build keeps only the permissions that the app uses', () => {
  expect(listMergedPermissions([RELEASE_MANIFEST, ANDROID_MANIFEST, ...LIBRARY_MANIFESTS])).toEqual(
    [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.android.vending.BILLING',
    ],
  );
});

test('a debug build keeps INTERNET for Metro', () => {
  expect(listMergedPermissions([ANDROID_MANIFEST])).toContain('android.permission.INTERNET');
});

test('every removed permission is one that a library requests', () => {
  const removedNames = readXmlElements(ANDROID_MANIFEST, 'uses-permission')
    .filter((element) => element['tools:node'] === 'remove')
    .map((element) => element['android:name']);

  expect(excludeValues(removedNames, listMergedPermissions(LIBRARY_MANIFESTS))).toEqual([]);
});

test.each(['application', 'activity', 'receiver'])('the %s class exists', (tagName) => {
  const [element] = readXmlElements(ANDROID_MANIFEST, tagName);
  const relativePath = element['android:name'].replaceAll('.', '/');

  expect(existsSync(`${KOTLIN_SOURCES}${relativePath}.kt`)).toBe(true);
});

test('the application id is com.carehabit.app', () => {
  expect(readText('android/app/build.gradle')).toContain('applicationId "com.carehabit.app"');
});

test('the application opts out of backups', () => {
  expect(readXmlElements(ANDROID_MANIFEST, 'application')).toMatchObject([
    { 'android:allowBackup': 'false', 'android:dataExtractionRules': '@xml/data_extraction_rules' },
  ]);
});

test('the data extraction rules exclude every storage domain that the app uses', () => {
  const rulesPath = `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`;

  expect(readXmlElements(rulesPath, 'exclude')).toEqual(
    ['database', 'external', 'file', 'root', 'sharedpref'].map((domain) => ({ domain, path: '.' })),
  );
});

test.each(['BOOT_COMPLETED', 'LOCALE_CHANGED', 'TIME_SET', 'TIMEZONE_CHANGED'])(
  'the widget is updated on %s',
  (action) => {
    expect(readXmlElements(ANDROID_MANIFEST, 'action')).toContainEqual({
      'android:name': `android.intent.action.${action}`,
    });
  },
);
