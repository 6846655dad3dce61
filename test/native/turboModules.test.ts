import { basename } from 'node:path';
import { codegenConfig } from '../../package.json';
import { findCaptures, KOTLIN_SOURCES, listFiles, readText } from './projectFiles';

const classNamesBySpecName = codegenConfig.ios.modulesProvider;

test('codegenConfig names a class for every spec', () => {
  const specNames = listFiles(codegenConfig.jsSrcsDir).map((path) => basename(path, '.ts'));

  expect(Object.keys(classNamesBySpecName).sort()).toEqual(specNames.sort());
});

describe.each(Object.entries(classNamesBySpecName))('%s', (specName, className) => {
  const specSource = readText(`${codegenConfig.jsSrcsDir}/${specName}.ts`);
  const iosSource = readText(`ios/CareHabit/Modules/${className}.mm`);
  const androidSource = readText(`${KOTLIN_SOURCES}/modules/${className}.kt`);

  describe.each(findCaptures(specSource, /^ {2}(\w+)\(/gm))('%s', (methodName) => {
    test('is implemented on iOS', () => {
      expect(findCaptures(iosSource, /^- \(.+?\)(\w+)/gm)).toContain(methodName);
    });

    test('is implemented on Android', () => {
      expect(findCaptures(androidSource, /override fun (\w+)/g)).toContain(methodName);
    });
  });

  test('has its spec name on iOS', () => {
    expect(findCaptures(iosSource, /moduleName\s*{\s*return @"(\w+)"/g)).toEqual([specName]);
  });

  test('is registered in the Android package', () => {
    expect(readText(`${KOTLIN_SOURCES}/modules/CareHabitPackage.kt`)).toContain(
      `${specName}Spec.NAME to ::${className}`,
    );
  });

  test("imports its Android spec from codegenConfig's package", () => {
    expect(androidSource).toContain(
      `import ${codegenConfig.android.javaPackageName}.${specName}Spec`,
    );
  });
});

test("Objective-C's declaration of WidgetSnapshotWriter has the selectors that Swift exports", () => {
  const swiftSource = readText('ios/CareHabit/Modules/WidgetSnapshotWriter.swift');
  const objectiveCSource = readText('ios/CareHabit/Modules/WidgetStorageModule.mm');
  const declaredSelectors = findCaptures(objectiveCSource, /^\+ \(BOOL\)(.+);/gm).map(
    (declaration) => findCaptures(declaration, /(\w+:)/g).join(''),
  );

  expect(declaredSelectors).toEqual(findCaptures(swiftSource, /@objc\(([\w:]+:)\)/g));
});
