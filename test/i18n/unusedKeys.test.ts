import { readdirSync, readFileSync } from 'node:fs';
import { flattenTranslation, PLURAL_SUFFIX_PATTERN } from './flattenTranslation';

/** These sections are read whole, not through `t`. */
const DATA_SECTION_PATTERN = /^(native|topicKeywords)\./;
const KEY_LITERAL_PATTERN = /(?<=['`])\w+(\.(\w+|\$\{[^}]+\}))+(?=['`])/g;

/**
 * Returns a pattern for each dotted literal in the source. An interpolation matches one segment, and
 * a literal that names a document's section also matches that section's `title` and `text`.
 */
function listKeyPatterns() {
  return readdirSync('src', { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(`src/${file}`, 'utf8').match(KEY_LITERAL_PATTERN) ?? [])
    .map((literal) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '[^.]+')}(.title|.text)?$`));
}

test('the source uses every English key', () => {
  const keyPatterns = listKeyPatterns();

  const unusedKeys = Object.keys(flattenTranslation('en'))
    .filter((key) => !DATA_SECTION_PATTERN.test(key))
    .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
