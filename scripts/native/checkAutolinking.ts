/** Checks that the React Native CLI finds both projects and links every native dependency. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';

const PLATFORMS = ['ios', 'android'] as const;

type PlatformConfigs = Partial<Record<(typeof PLATFORMS)[number], object | null>>;

interface CliConfig {
  project: PlatformConfigs;
  dependencies: Record<string, { platforms: PlatformConfigs }>;
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return packageName !== 'react-native' && fileNames.some((name) => name.endsWith('.podspec'));
}

const configJson = execFileSync('react-native', ['config'], { encoding: 'utf8' });
const config = JSON.parse(configJson) as CliConfig;
const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);

for (const platform of PLATFORMS) {
  assert(config.project[platform], `The React Native CLI found no ${platform} project`);
  for (const name of libraryNames) {
    assert(config.dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}`);
  }
}
