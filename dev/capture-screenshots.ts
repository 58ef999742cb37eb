import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, filter] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [FILTER]');
  process.exit(2);
}

const playwrightArguments = [
  'test',
  '--project=screenshots',
  ...(filter ? ['--grep', filter] : []),
];
const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), ...playwrightArguments],
  {
    env: {
      ...process.env,
      // npm runs scripts in the package root; INIT_CWD is the caller's directory.
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
