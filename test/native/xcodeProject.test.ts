import { existsSync } from 'node:fs';
import { version } from '../../package.json';
import { LOCALES } from '../../src/i18n/locales';
import { findCaptures, IOS_TARGETS, listFiles, readXmlElements } from './projectFiles';
import {
  getBuildPhase,
  getBuildSettings,
  getObject,
  getTarget,
  listBuildPhasePaths,
} from './xcodeProject';

describe.each(IOS_TARGETS)('target %s', (targetName) => {
  const resourcePaths = listBuildPhasePaths(targetName, 'PBXResourcesBuildPhase');

  test('compiles exactly its own and the shared source files', () => {
    const expectedPaths = [`ios/${targetName}`, 'ios/Shared'].flatMap((directory) =>
      listFiles(directory, /\.(swift|mm)$/),
    );

    expect(listBuildPhasePaths(targetName, 'PBXSourcesBuildPhase').sort()).toEqual(
      expectedPaths.sort(),
    );
  });

  test('references only resources that exist', () => {
    expect(resourcePaths.filter((path) => !existsSync(path))).toEqual([]);
  });

  test.each([
    'assets/fonts/Literata-Medium.ttf',
    'ios/Shared/Colors.xcassets',
    `ios/${targetName}/Images.xcassets`,
    `ios/${targetName}/PrivacyInfo.xcprivacy`,
  ])('bundles %s', (path) => {
    expect(resourcePaths).toContain(path);
  });

  test('bundles a strings file for each locale', () => {
    expect(findCaptures(resourcePaths.join('\n'), /([\w-]+)\.lproj/g)).toEqual(LOCALES);
  });
});

describe.each([
  ['CareHabit', 'Debug', 'com.carehabit.app'],
  ['CareHabit', 'Release', 'com.carehabit.app'],
  ['CareHabitWidget', 'Debug', 'com.carehabit.app.widget'],
  ['CareHabitWidget', 'Release', 'com.carehabit.app.widget'],
])('target %s in %s', (targetName, configurationName, expectedBundleId) => {
  const settings = getBuildSettings(targetName, configurationName);

  test(`has the bundle id ${expectedBundleId}`, () => {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(expectedBundleId);
  });

  test('has the version of package.json', () => {
    expect(settings.MARKETING_VERSION).toBe(version);
  });

  test('uses its own Info.plist', () => {
    expect(settings.INFOPLIST_FILE).toBe(`${targetName}/Info.plist`);
  });

  test('uses its own entitlements', () => {
    expect(settings.CODE_SIGN_ENTITLEMENTS).toBe(`${targetName}/${targetName}.entitlements`);
  });
});

describe('the widget target', () => {
  const app = getTarget('CareHabit');
  const widget = getTarget('CareHabitWidget');
  const embedPhase = getBuildPhase('CareHabit', 'PBXCopyFilesBuildPhase');

  test('is an app extension', () => {
    expect(widget.productType).toBe('com.apple.product-type.app-extension');
  });

  test('is a dependency of the app', () => {
    expect(app.dependencies.map((id) => getObject(getObject(id).target))).toEqual([widget]);
  });

  test("is embedded in the app's PlugIns directory", () => {
    const plugInsDestination = 13;

    expect(embedPhase.files.map((id) => getObject(id).fileRef)).toEqual([widget.productReference]);
    expect(embedPhase.dstSubfolderSpec).toBe(plugInsDestination);
  });

  test('is embedded before the bundling script runs, which avoids a build cycle', () => {
    const phaseNames = app.buildPhases.map((id) => getObject(id).name);

    expect(phaseNames.indexOf(embedPhase.name)).toBeLessThan(
      phaseNames.indexOf('Bundle React Native code and images'),
    );
  });

  test('is not archived as a separate product', () => {
    expect(getBuildSettings('CareHabitWidget', 'Release').SKIP_INSTALL).toBe('YES');
  });
});

test('the scheme references only targets that exist', () => {
  const references = readXmlElements(
    'ios/CareHabit.xcodeproj/xcshareddata/xcschemes/CareHabit.xcscheme',
    'BuildableReference',
  );

  expect(references.filter((reference) => !getObject(reference.BlueprintIdentifier))).toEqual([]);
});
