import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const JEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const BARREL_IMPORTS = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single file: the barrel adds the whole package to the bundle.',
}));

/** Forbids the source files in `directory` to import `forbiddenDirectories` or `forbiddenPackages`. */
function restrictImports(directory, forbiddenDirectories, forbiddenPackages = []) {
  const directories = ['dev', 'test', ...forbiddenDirectories].join('|');
  const message = 'Imports run one way: screens → store → database → domain.';
  const patterns = [`^(\\.\\.?/)+(${directories})/`, ...forbiddenPackages].map((regex) => ({
    regex,
    message,
  }));
  return {
    files: [`${directory}/**`],
    ignores: JEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
    },
  };
}

const ABOVE_STORE = ['platform', 'screens', 'navigation', 'ui'];
const MISSING_IN_HERMES = 'Hermes does not have this API.';
const STALE_IN_HERMES = 'Hermes caches the time zone. Use domain/clock.';

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'vendor', '.jest-inline-modules']),
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports('src', ['platform']),
  restrictImports('src/platform', ['screens', 'navigation', 'store', 'database']),
  restrictImports('src/ui', ['platform', 'screens', 'navigation', 'store', 'database']),
  restrictImports('src/store', ABOVE_STORE),
  restrictImports('src/{database,i18n,catalog,services}', [...ABOVE_STORE, 'store']),
  restrictImports(
    'src/domain',
    [...ABOVE_STORE, 'store', 'database', 'i18n', 'catalog', 'services'],
    ['react'],
  ),
  {
    files: ['src/**'],
    ignores: JEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: MISSING_IN_HERMES },
        { name: '__DEV__', message: 'Entry points choose the services.' },
        ...['Buffer', 'process'].map((name) => ({ name, message: 'This is a Node global.' })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'formatRange', message: MISSING_IN_HERMES },
        ...[
          'PluralRules',
          'Segmenter',
          'RelativeTimeFormat',
          'ListFormat',
          'Locale',
          'DisplayNames',
        ].map((property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES })),
        ...['graphemes', 'minGraphemes', 'maxGraphemes'].map((property) => ({
          object: 'v',
          property,
          message: 'It needs Intl.Segmenter. Use domain/textLength.',
        })),
        ...['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'getTimezoneOffset'].map(
          (property) => ({ property, message: STALE_IN_HERMES }),
        ),
      ],
    },
  },
  { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
);
