import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const OUTPUT_DIRECTORY = 'build';
const INTERMEDIATE_DIRECTORY = 'build/intermediates';
const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|test)\//,
  /\.test\.tsx?$/,
  /node_modules\/react-native-web\//,
  // Paper's Babel plugin imports this whole index for an inline type or a name that it cannot map.
  /react-native-paper\/lib\/module\/index\.js$/,
];
const TRANSLATION_SOURCE_PATTERN = /^src\/i18n\/locales\/(?!en\/)/;

const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, file: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), file);
}

function runReactNativeScript(script: string, scriptArguments: string[]): void {
  const scriptPath = resolvePackageFile('react-native', script);
  execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Compiles with the flags of a release build. Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string, bytecodePath: string): number {
  const hermesc = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_BY_PLATFORM[process.platform]}`,
  );
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(hermesc, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

/** Returns the bundle's files in bundle order, relative to the project. */
function readSources(sourceMapPath: string): string[] {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  return sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
}

/** Returns `bundle` without the modules of every locale but English. */
function removeTranslations(bundle: string, sources: string[]): string {
  // Metro writes the polyfills first, then one `__d(` definition for each remaining source.
  const [polyfills, ...modules] = bundle.split(/^(?=__d\()/m);
  const moduleSources = sources.slice(-modules.length);
  const remainingModules = modules.filter(
    (_, index) => !TRANSLATION_SOURCE_PATTERN.test(moduleSources[index]!),
  );
  return [polyfills, ...remainingModules].join('');
}

function buildPlatform(platform: 'ios' | 'android'): void {
  const bundlePath = `${INTERMEDIATE_DIRECTORY}/${platform}.js`;
  const bundleMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const bytecodeMapPath = `${bytecodePath}.map`;

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundleMapPath}`,
  ]);
  const sources = readSources(bundleMapPath);
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }

  const totalByteCount = compileBytecode(bundlePath, bytecodePath);
  runReactNativeScript('scripts/compose-source-maps.js', [
    bundleMapPath,
    bytecodeMapPath,
    '-o',
    bytecodeMapPath,
  ]);

  const englishBundlePath = `${INTERMEDIATE_DIRECTORY}/${platform}.english.js`;
  writeFileSync(englishBundlePath, removeTranslations(readFileSync(bundlePath, 'utf8'), sources));
  const englishByteCount = compileBytecode(englishBundlePath, `${englishBundlePath}.hbc`);

  console.log(`${bytecodePath}: ${totalByteCount} bytes`);
  console.log(`without translations: ${englishByteCount} bytes`);
}

mkdirSync(INTERMEDIATE_DIRECTORY, { recursive: true });
buildPlatform('ios');
buildPlatform('android');
