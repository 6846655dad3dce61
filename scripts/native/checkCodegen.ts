/** Checks that each native module implements the signatures that Codegen derives from its spec. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codegenConfig } from '../../package.json';

const HEADER_PATH = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;
// Outside Gradle, Codegen ignores `javaPackageName`.
const JAVA_DIRECTORY = 'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

function assertImplemented(sourcePath: string, signatures: string[]): void {
  assert(signatures.length > 0, `Codegen generated no method for ${sourcePath}`);
  const source = removeWhitespace(readFileSync(sourcePath, 'utf8'));
  for (const signature of signatures) {
    assert(
      source.includes(removeWhitespace(signature)),
      `${sourcePath} does not implement ${signature}`,
    );
  }
}

function listObjectiveCSignatures(header: string, specName: string): string[] {
  const protocol = header.match(new RegExp(`@protocol ${specName}Spec .*?@end`, 's'))?.[0];
  return protocol?.match(/^- \([^;]+/gm) ?? [];
}

function convertToKotlinType(javaType: string): string {
  return javaType.charAt(0).toUpperCase() + javaType.slice(1);
}

function listKotlinSignatures(javaSource: string): string[] {
  const methods = [...javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)];
  return methods.map(([, returnType = '', methodName, javaParameters = '']) => {
    const parameters = javaParameters.replace(
      /(\w+) (\w+)/g,
      (_parameter, type: string, name: string) => `${name}: ${convertToKotlinType(type)}`,
    );
    const returnClause = returnType === 'void' ? '' : `: ${convertToKotlinType(returnType)}`;
    return `override fun ${methodName}(${parameters})${returnClause}`;
  });
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'codegen-'));
try {
  execFileSync('react-native', ['codegen', '--path', '.', '--outputPath', outputDirectory]);
  const header = readFileSync(join(outputDirectory, HEADER_PATH), 'utf8');

  for (const [specName, className] of Object.entries(codegenConfig.ios.modulesProvider)) {
    const javaPath = join(outputDirectory, JAVA_DIRECTORY, `${specName}Spec.java`);
    assertImplemented(
      `ios/CareHabit/Modules/${className}.mm`,
      listObjectiveCSignatures(header, specName),
    );
    assertImplemented(
      `android/app/src/main/java/com/carehabit/modules/${className}.kt`,
      listKotlinSignatures(readFileSync(javaPath, 'utf8')),
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
