import { KINDS } from '../../src/domain/enums';
import tokens from '../../src/ui/theme/tokens.json';
import {
  ANDROID_RESOURCE_DIRECTORY,
  convertToSnakeCase,
  createAssetContents,
  formatAndroidResources,
  type GeneratedFile,
} from './generatedFiles';

interface ThemeColor {
  name: string;
  light: string;
  dark: string;
}

const IOS_CATALOG = 'ios/Shared/Colors.xcassets';
const SHARED_TOKENS = ['background', 'primary', 'text'] as const;
const ANDROID_TOKENS = [...SHARED_TOKENS, 'primaryContainer', 'surface', 'surfaceVariant'] as const;

const { light, dark } = tokens;

const KIND_COLORS: ThemeColor[] = KINDS.flatMap((kind) => [
  { name: `${kind}Accent`, light: light[kind].accent, dark: dark[kind].accent },
  { name: `${kind}Container`, light: light[kind].container, dark: dark[kind].container },
]);

function getThemeColor(name: (typeof ANDROID_TOKENS)[number]): ThemeColor {
  return { name, light: light[name], dark: dark[name] };
}

function convertToAssetColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hexColor.slice(index, index + 2)}`);
  return { 'color-space': 'srgb', components: { alpha: '1.000', blue, green, red } };
}

function createIosFile(color: ThemeColor): GeneratedFile {
  return createAssetContents(`${IOS_CATALOG}/${color.name}.colorset`, {
    colors: [
      { color: convertToAssetColor(color.light), idiom: 'universal' },
      {
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        color: convertToAssetColor(color.dark),
        idiom: 'universal',
      },
    ],
  });
}

function createAndroidFile(directory: string, scheme: 'light' | 'dark'): GeneratedFile {
  const elements = [...ANDROID_TOKENS.map(getThemeColor), ...KIND_COLORS].map(
    (color) => `<color name="theme_${convertToSnakeCase(color.name)}">${color[scheme]}</color>`,
  );
  return {
    path: `${ANDROID_RESOURCE_DIRECTORY}/${directory}/colors.xml`,
    content: formatAndroidResources('src/ui/theme/tokens.json', elements),
  };
}

/** Returns both platforms' color resources, in light and dark. */
export function createColorFiles(): GeneratedFile[] {
  return [
    createAssetContents(IOS_CATALOG),
    ...[...SHARED_TOKENS.map(getThemeColor), ...KIND_COLORS].map(createIosFile),
    createAndroidFile('values', 'light'),
    createAndroidFile('values-night', 'dark'),
  ];
}
