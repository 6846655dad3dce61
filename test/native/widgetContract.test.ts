import { existsSync } from 'node:fs';
import { KINDS, MISSION_STATUSES } from '../../src/domain/enums';
import {
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  excludeValues,
  findCaptures,
  KOTLIN_SOURCES,
  readPlist,
  readSources,
  readText,
  readXmlElements,
} from './projectFiles';

const swiftSnapshot = readText('ios/CareHabitWidget/WidgetSnapshot.swift');
const kotlinSnapshot = readText(`${KOTLIN_SOURCES}/widget/WidgetSnapshot.kt`);

describe('snapshot fields', () => {
  const interfaceBodies = findCaptures(
    readText('src/domain/widgetSnapshot.ts'),
    /interface Widget(?:Entry|Snapshot) [^{]*{([^}]+)}/g,
  );
  const declaredFields = findCaptures(interfaceBodies.join(''), /^ {2}(\w+):/gm);
  // The widgets read `status`, which includes the information in `done`.
  const expectedFields = excludeValues(declaredFields, ['done']).sort();

  test('Swift decodes the fields that TypeScript declares', () => {
    const [entryBody] = findCaptures(swiftSnapshot, /struct WidgetEntry: Decodable {([^}]+)}/g);
    const entryFields = findCaptures(entryBody, /let (\w+):/g);
    const snapshotFields = findCaptures(swiftSnapshot, /forKey: \.(\w+)/g);

    expect([...entryFields, ...snapshotFields].sort()).toEqual(expectedFields);
  });

  test('Kotlin parses the fields that TypeScript declares', () => {
    expect(findCaptures(kotlinSnapshot, /json\.get\w+\("(\w+)"\)/g).sort()).toEqual(expectedFields);
  });
});

describe.each([
  ['Kind', KINDS],
  ['MissionStatus', MISSION_STATUSES],
])('enum %s', (enumName, expectedValues) => {
  test("has TypeScript's values in Swift", () => {
    const [cases] = findCaptures(
      swiftSnapshot,
      new RegExp(`enum ${enumName}:.+\\s+case (.+)`, 'g'),
    );

    expect(cases.split(', ')).toEqual(expectedValues);
  });

  test("has TypeScript's values in Kotlin", () => {
    const [entries] = findCaptures(
      kotlinSnapshot,
      new RegExp(`enum class ${enumName} { (.+) }`, 'g'),
    );

    expect(entries.toLowerCase().split(', ')).toEqual(expectedValues);
  });
});

describe.each(KINDS)('kind %s', (kind) => {
  test('has all its iOS assets', () => {
    const paths = [
      `ios/Shared/Colors.xcassets/${kind}Accent.colorset`,
      `ios/Shared/Colors.xcassets/${kind}Container.colorset`,
      `ios/CareHabitWidget/Images.xcassets/widget_icon_${kind}.imageset`,
      `ios/CareHabitWidget/Images.xcassets/widget_illustration_${kind}.imageset`,
    ];

    expect(paths.filter((path) => !existsSync(path))).toEqual([]);
  });

  test('is mapped to its own Android resources', () => {
    const source = readText(`${KOTLIN_SOURCES}/widget/KindStyle.kt`);
    const [branch] = findCaptures(source, new RegExp(`Kind.${kind.toUpperCase()} ->([^)]+)`, 'g'));

    expect(findCaptures(branch, /R\.\w+\.(\w+)/g)).toEqual([
      `theme_${kind}_container`,
      `widget_header_${kind}`,
      `widget_illustration_${kind}`,
    ]);
  });

  test('has an Android header in its own style', () => {
    const layoutPath = `${ANDROID_RESOURCES}/layout/widget_header_${kind}.xml`;

    expect(readXmlElements(layoutPath, 'TextView')).toMatchObject([
      {
        'android:drawableStart': `@drawable/widget_icon_${kind}`,
        'android:drawableTint': `@color/theme_${kind}_accent`,
        'android:textColor': `@color/theme_${kind}_accent`,
      },
    ]);
  });
});

describe.each([
  {
    language: 'Swift',
    source: swiftSnapshot,
    calendarExpression: 'formatter.calendar = Calendar(identifier: .gregorian)',
    localeExpression: 'formatter.locale = Locale(identifier: "en_US_POSIX")',
  },
  {
    language: 'Kotlin',
    source: kotlinSnapshot,
    calendarExpression: 'dateFormat.calendar = GregorianCalendar()',
    localeExpression: 'SimpleDateFormat("yyyy-MM-dd", Locale.US)',
  },
])('the date key in $language', ({ source, calendarExpression, localeExpression }) => {
  test('has the format of CalendarDate', () => {
    expect(source).toContain('"yyyy-MM-dd"');
  });

  test('uses the Gregorian calendar', () => {
    expect(source).toContain(calendarExpression);
  });

  test('uses a fixed locale', () => {
    expect(source).toContain(localeExpression);
  });
});

describe('the URL carehabit://today', () => {
  test.each([
    ['Swift', 'ios/CareHabitWidget', /\.swift$/],
    ['Kotlin', KOTLIN_SOURCES, /\.kt$/],
    ['TypeScript', 'src/platform', /(?<!\.test)\.ts$/],
  ])('is the widget URL in %s', (_language, directory, pathPattern) => {
    const source = readSources(directory, pathPattern);

    expect(findCaptures(source, /["'](carehabit:[^"']*)/g)).toEqual(['carehabit://today']);
  });

  test('is registered on iOS', () => {
    expect(readPlist('ios/CareHabit/Info.plist').CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['carehabit'] },
    ]);
  });

  test('is registered on Android', () => {
    expect(readXmlElements(ANDROID_MANIFEST, 'data')).toEqual([
      { 'android:scheme': 'carehabit', 'android:host': 'today' },
    ]);
  });
});
