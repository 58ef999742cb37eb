// Usage: node check-bundle.mjs BYTECODE_FILE. The source map must be at BYTECODE_FILE.map.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_SIZE_MB = 6.5;

const bytecodePath = process.argv[2];
const bytecodeSizeMb = statSync(bytecodePath).size / 1e6;
const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));

console.log(`Android bytecode: ${bytecodeSizeMb.toFixed(2)} MB from ${sources.length} sources`);

assert.ok(
  bytecodeSizeMb <= MAX_BYTECODE_SIZE_MB,
  `The bytecode exceeds ${MAX_BYTECODE_SIZE_MB} MB`,
);

// Also proves that paths have the form that the next check expects.
assert.ok(sources.includes('/index.ts'), 'The bundle does not contain /index.ts');

// index.ts imports it lazily, and a release build can load no second bundle.
assert.ok(sources.includes('/src/root.tsx'), 'The bundle does not contain /src/root.tsx');

const developmentSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
assert.deepEqual(developmentSources, [], 'The bundle contains development sources');

const iconFonts = sources.flatMap(
  (source) => /\/@expo\/vector-icons\/build\/([A-Z]\w+)\.js$/.exec(source)?.[1] ?? [],
);
assert.deepEqual(iconFonts, ['Ionicons'], `Expected only Ionicons, found: ${iconFonts.join(', ')}`);
