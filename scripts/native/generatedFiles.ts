import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

export interface GeneratedFile {
  /** Relative to the repository root, where npm runs scripts. */
  path: string;
  content: string | Buffer;
}

export function writeGeneratedFiles(files: GeneratedFile[]): void {
  for (const { path, content } of files) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
}

/** Returns the Contents.json of an Xcode asset catalog, or of one asset in it. */
export function createAssetContents(directory: string, properties: object = {}): GeneratedFile {
  const contents = { ...properties, info: { author: 'xcode', version: 1 } };
  return { path: `${directory}/Contents.json`, content: `${JSON.stringify(contents, null, 2)}\n` };
}

/** Returns the text of an Android values file that holds `elements`. */
export function formatAndroidResources(sourcePath: string, elements: string[]): string {
  const body = elements.map((element) => `    ${element}\n`).join('');
  return `<!-- Generated from ${sourcePath}. -->\n<resources>\n${body}</resources>\n`;
}

export function convertToSnakeCase(camelCaseName: string): string {
  return camelCaseName.replace(/[A-Z]/g, '_$&').toLowerCase();
}
