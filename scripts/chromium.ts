import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the browser at `CHROMIUM_PATH`, or else `chromium` on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  };
}
