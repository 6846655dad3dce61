import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const SMALL_PHONE = { width: 320, height: 568 };
const extraLocales = process.env.LOCALES?.split(',') ?? [];

/** Each project writes its pictures to `build/screenshots/<project name>`. */
export default defineConfig({
  ...baseConfig,
  testMatch: 'screens/*.spec.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2, savesScreenshots: true },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', grep: /@main/, use: { viewport: SMALL_PHONE } },
    { name: 'tablet', grep: /@main/, use: { viewport: { width: 820, height: 1180 } } },
    {
      name: 'large-text',
      grep: /@main/,
      use: { viewport: SMALL_PHONE, fontScale: 2, locale: 'de-DE' },
    },
    ...extraLocales.map((locale) => ({ name: locale, use: { locale } })),
  ],
});
