import type { SettingsModule } from '../../../modules/attune-device/src/settings-module';

const POLL_INTERVAL_MS = 100;

/** Polls `isDone`, first with no delay. Resolves to false when `timeoutMs` passes. */
export async function waitUntil(
  native: SettingsModule,
  timeoutMs: number,
  isDone: () => Promise<boolean>,
): Promise<boolean> {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    if (await isDone()) return true;
    await native.sleep(POLL_INTERVAL_MS);
  }
  return isDone();
}
