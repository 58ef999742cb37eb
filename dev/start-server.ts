import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { buildBundle } from './build-bundle';
import { SERVER_PORT, SERVER_URL } from './server-address';
import { SIMULATOR_PATH } from './simulator/simulator-path';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

async function assertPortIsFree(): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(SERVER_PORT, 'localhost'), 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on port ${SERVER_PORT}; set ATTUNE_PORT to a free one. ${String(error)}`,
    );
  }
  await once(probe.close(), 'close');
}

/** Expo's standard output is dropped because it names other URLs; its errors are passed on. */
function spawnExpo(): void {
  const expoArguments = ['start', __dirname, '--web', '--localhost', '--port', String(SERVER_PORT)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

async function startServer(): Promise<void> {
  await assertPortIsFree();
  spawnExpo();
  console.log('Building the app. The first build takes about a minute.');
  // After a failed build the server stays up, and builds again once the source is fixed.
  await buildBundle().catch((error: Error) => console.error(error.message));
  console.log(`Simulator: ${SERVER_URL}${SIMULATOR_PATH}`);
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
