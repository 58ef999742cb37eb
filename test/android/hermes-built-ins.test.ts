import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

/** TypeScript, Node and Chromium accept these, so nothing else would fail before a phone does. */
const UNAVAILABLE_BUILT_INS = {
  toSorted: /\.toSorted\(/,
  'Intl beyond its three basic classes': /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)/,
  'Object.groupBy and Map.groupBy': /\b(Object|Map)\.groupBy\(/,
  'Array.fromAsync': /\bArray\.fromAsync\(/,
  'iterator helpers': /\.(keys|values|entries)\(\)\s*\.(?!next\b)/,
  'AbortSignal.throwIfAborted': /\.throwIfAborted\(/,
};

const sources = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => ({ file, text: readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8') }));

test.each(Object.entries(UNAVAILABLE_BUILT_INS))('the app does not use %s', (_name, pattern) => {
  expect(sources.filter(({ text }) => pattern.test(text)).map(({ file }) => file)).toEqual([]);
});
