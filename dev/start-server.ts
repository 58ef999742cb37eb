import { spawn } from 'node:child_process';

import { SERVER_PORT } from './server-address';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const expoArguments = ['start', __dirname, '--web', '--localhost', '--port', String(SERVER_PORT)];
const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  stdio: ['ignore', 'inherit', 'inherit'],
});

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
