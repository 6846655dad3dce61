import { name as componentName } from '../../app.json';
import { findCaptures, KOTLIN_SOURCES, readSources, readText } from './projectFiles';

describe.each([
  ['iOS', readText('ios/CareHabit/SceneDelegate.swift')],
  ['Android', readSources(KOTLIN_SOURCES, /Main\w+\.kt$/)],
])('%s', (_platform, source) => {
  test('starts the component named in app.json', () => {
    const pattern = /(?:withModuleName:|getMainComponentName\(\): String =) "(\w+)"/g;

    expect(findCaptures(source, pattern)).toEqual([componentName]);
  });

  test('loads the phone development entry in debug builds', () => {
    const pattern = /(?:forBundleRoot:|jsMainModulePath =) "(.+)"/g;

    expect(findCaptures(source, pattern)).toEqual(['dev/phone/index']);
  });
});
