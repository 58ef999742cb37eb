import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const searchPath = process.env.PATH ?? '';
  const candidates = configuredPath
    ? [configuredPath]
    : searchPath
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is "${configuredPath}", which does not exist`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}
