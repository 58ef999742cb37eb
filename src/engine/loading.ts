import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';

import type { AppData } from '@/domain/app-data';
import { type AppSettings, DEFAULT_APP_SETTINGS } from '@/domain/app-settings';
import { applyBackup } from '@/domain/backup/apply-backup';
import { createBackup } from '@/domain/backup/backup';
import { keepIfEqual } from '@/domain/collections';
import { findSetupProblem } from '@/domain/setup-validation';

import type { AutomationRunner, EngineParts } from './automation-runner';
import { runPortCall } from './call-port';
import { getState } from './store';

/** Merges like an import, because the event states of `unstoredData` refer to its own layers. */
function mergeUnstoredEdits(data: AppData, unstoredData: AppData, nowMs: number): AppData {
  const { activeProfileId, ...changedSettings }: Partial<AppSettings> = omitBy(
    unstoredData.appSettings,
    (value, key) => isEqual(value, DEFAULT_APP_SETTINGS[key as keyof AppSettings]),
  );
  const appSettings = keepIfEqual(data.appSettings, { ...data.appSettings, ...changedSettings });
  return applyBackup({ ...data, appSettings }, createBackup(unstoredData), 'merge', nowMs);
}

/** Edits that were made while storage was unreadable join the data that is read now. */
export async function loadAndEvaluate(
  { services, store, persistence, wakeUps }: EngineParts,
  runner: AutomationRunner,
): Promise<void> {
  const unstoredData = persistence.isUnread() ? getState(store).data : null;
  await Promise.all([persistence.loadData(), wakeUps.restoreAlarm()]);
  runner.invalidateMatches();
  await runner.finishPendingChange();

  const { data } = getState(store);
  const editedData =
    unstoredData && mergeUnstoredEdits(data, unstoredData, services.clock.getNowMs());
  const hasEdits = editedData !== null && findSetupProblem(editedData) === null;
  await runner.runCommand(hasEdits ? { type: 'edit', editedData } : { type: 'check' });
}

/** A start without a screen shows no banner, so the owner is told by a notification. */
export async function alertOnLostSetup({
  services,
  store,
  persistence,
}: EngineParts): Promise<void> {
  if (getState(store).storageProblem !== 'corruptSetup' && !persistence.isUnread()) return;
  const body = 'Events are not running. Open Attune to recover them.';
  await runPortCall('showAlert', () =>
    services.notifications.showAlert('Attune could not read your profiles', body),
  );
}
