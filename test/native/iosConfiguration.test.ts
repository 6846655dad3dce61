import { existsSync } from 'node:fs';
import englishStrings from '../../src/i18n/locales/en/native.json';
import {
  findCaptures,
  IOS_TARGETS,
  readPlist,
  readSources,
  readText,
  readXmlElements,
} from './projectFiles';

const appInfo = readPlist('ios/CareHabit/Info.plist');
const swiftSource = IOS_TARGETS.map((name) => readSources(`ios/${name}`, /\.swift$/)).join('\n');

describe.each(IOS_TARGETS)('target %s', (targetName) => {
  test('is entitled to the app group that holds the snapshot', () => {
    expect(readPlist(`ios/${targetName}/${targetName}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.com.carehabit.app'],
    });
  });

  test('registers the font', () => {
    expect(readPlist(`ios/${targetName}/Info.plist`).UIAppFonts).toEqual(['Literata-Medium.ttf']);
  });

  test('declares that it collects no data', () => {
    expect(readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});

test('the snapshot is stored in the app group', () => {
  expect(readText('ios/Shared/WidgetSnapshotFile.swift')).toContain('"group.com.carehabit.app"');
});

test('the widget declares the WidgetKit extension point', () => {
  expect(readPlist('ios/CareHabitWidget/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test("the only usage description is native.json's Face ID text", () => {
  const descriptions = Object.entries(appInfo).filter(([key]) => key.endsWith('UsageDescription'));

  expect(descriptions).toEqual([['NSFaceIDUsageDescription', englishStrings.faceIdUsage]]);
});

test('Settings offers the per-app language on a device with a single language', () => {
  expect(appInfo.UIPrefersShowingLanguageSettings).toBe(true);
});

test.each([
  ['color', /Color\((?:named: )?"(\w+)"\)/g, 'ios/Shared/Colors.xcassets', 'colorset'],
  ['image', /imageName: "(\w+)"/g, 'ios/CareHabitWidget/Images.xcassets', 'imageset'],
])('every %s that Swift names exists', (_assetType, pattern, catalogPath, extension) => {
  const paths = findCaptures(swiftSource, pattern).map(
    (name) => `${catalogPath}/${name}.${extension}`,
  );

  expect(paths).not.toEqual([]);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test.each([
  ['namedColor', 'ios/Shared/Colors.xcassets', 'colorset'],
  ['image', 'ios/CareHabit/Images.xcassets', 'imageset'],
])("the launch screen's %s exists", (tagName, catalogPath, extension) => {
  const [{ name }] = readXmlElements('ios/CareHabit/LaunchScreen.storyboard', tagName);

  expect(existsSync(`${catalogPath}/${name}.${extension}`)).toBe(true);
});

test('Swift uses exactly the widget strings of native.json', () => {
  const usedKeys = findCaptures(swiftSource, /(?:Text\(|localized: )"(\w+)"/g);
  const expectedKeys = Object.keys(englishStrings).filter((key) => key.startsWith('widget'));

  expect(usedKeys.sort()).toEqual(expectedKeys.sort());
});
