import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** File contents by path, relative to the module's directory. */
export type ModuleFiles = Record<string, string>;

export const MODULE_DIRECTORY = path.resolve(__dirname, '../../modules/attune-device');
export const MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';
export const RESOURCE_DIRECTORY = 'android/src/main/res';
export const PACKAGE_NAME = 'app.attune.device';

/** Reads the module's sources without their comments, so that commented-out code counts as absent. */
export function readModuleFiles(): ModuleFiles {
  const sourcePaths = ['src', 'android/src'].flatMap((directory) =>
    readdirSync(path.join(MODULE_DIRECTORY, directory), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(MODULE_DIRECTORY, path.join(entry.parentPath, entry.name))),
  );
  return Object.fromEntries(
    [...sourcePaths, 'expo-module.config.json'].map((filePath) => [
      filePath,
      removeComments(readFileSync(path.join(MODULE_DIRECTORY, filePath), 'utf8')),
    ]),
  );
}

function removeComments(text: string): string {
  return text.replace(/^\s*\/\*[\s\S]*?\*\/|^\s*\/\/.*|<!--[\s\S]*?-->/gm, '');
}

export function listFiles(files: ModuleFiles, extension: string): [string, string][] {
  return Object.entries(files).filter(([filePath]) => filePath.endsWith(extension));
}

/** Lists the first capture group of each match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Returns `files` with `original` replaced in the file whose path ends in `fileName`. */
export function injectFault(
  files: ModuleFiles,
  fileName: string,
  original: string | RegExp,
  replacement: string,
): ModuleFiles {
  const [filePath, text] = listFiles(files, fileName)[0] ?? ['', ''];
  const faultyText = text.replace(original, replacement);
  if (faultyText === text) throw new Error(`${fileName} does not contain ${String(original)}`);
  return { ...files, [filePath]: faultyText };
}
