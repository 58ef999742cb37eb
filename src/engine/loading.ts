import { mergeSetups, withSetup } from '@/domain/backup/apply-backup';
import { findSetupProblem } from '@/domain/setup-validation';

import type { AutomationRunner, EngineParts } from './automation-runner';
import { runPortCall } from './call-port';
import { getState } from './store';

/** Edits that were made while storage was unreadable join the data that is read now. */
export async function loadAndEvaluate(
  { store, persistence, wakeUps }: EngineParts,
  runner: AutomationRunner,
): Promise<void> {
  const unstoredData = persistence.isUnread() ? getState(store).data : null;
  await Promise.all([persistence.loadData(), wakeUps.restoreAlarm()]);
  runner.invalidateMatches();
  await runner.finishPendingChange();

  const { data } = getState(store);
  const editedData = unstoredData && withSetup(data, mergeSetups(data, unstoredData));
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
