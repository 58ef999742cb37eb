import { setTimeout } from 'node:timers/promises';

import { SERVER_URL } from './server-address';

const RETRY_INTERVAL_MS = 250;

async function fetchPageWhenUp(): Promise<string> {
  const response = await fetch(SERVER_URL).catch(() => null);
  if (response) return response.text();
  await setTimeout(RETRY_INTERVAL_MS);
  return fetchPageWhenUp();
}

/** Requests the bundle once, because Metro builds on demand. */
export async function buildBundle(): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await fetchPageWhenUp())?.[1];
  if (!bundlePath) throw new Error(`The page at ${SERVER_URL} has no script element`);
  const response = await fetch(new URL(bundlePath, SERVER_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}
