import once from 'lodash/once';

import { mergeSetups, withSetup } from '@/domain/backup/apply-backup';
import { indexById, keepIfEqual } from '@/domain/collections';
import type { SettingKey } from '@/domain/settings/setting-values';
import { findSetupProblem } from '@/domain/setup-validation';
import type { Services } from '@/ports/services';
import type { Unsubscribe } from '@/ports/unsubscribe';

import { listBackups } from './automatic-backups';
import { createAutomationRunner, type EngineParts } from './automation-runner';
import { runPortCall } from './call-port';
import { readCapabilities } from './capabilities';
import { createEditCommands } from './edit-commands';
import type { Engine } from './engine-types';
import { createPersistence } from './persistence';
import { planSkippedSettings } from './skipped-settings';
import { createSourceSubscriptions } from './source-subscriptions';
import { createStatusPublisher } from './status-publisher';
import { createStore, getState, updateState } from './store';
import { createTaskQueues, type Enqueue } from './task-queues';
import { createWakeUps } from './wake-ups';

export function createEngine(services: Services): Engine {
  const { createQueue, waitUntilIdle } = createTaskQueues();
  const commandQueue = createQueue();
  const enqueueOutput = createQueue();
  const enqueueCapabilityRefresh = createQueue();

  const store = createStore();
  const persistence = createPersistence(store, services.storage);
  const wakeUps = createWakeUps(services.scheduler);
  const statusPublisher = createStatusPublisher(services);
  const sources = createSourceSubscriptions(services.triggerSource, (type, state) => {
    void enqueueCommand(async () => {
      if (sources.acceptSignal(type, state)) await runner.runCommand({ type: 'check' });
    });
  });
  const parts: EngineParts = {
    services,
    store,
    persistence,
    sources,
    wakeUps,
    statusPublisher,
    enqueueOutput,
  };
  const runner = createAutomationRunner(parts);
  let unsubscribeFromPermissions: Unsubscribe | undefined;

  /** Edits that were made while storage was unreadable join the data that is read now. */
  async function loadAndEvaluate(): Promise<void> {
    const unstoredData = persistence.isUnread() ? getState(store).data : null;
    await Promise.all([persistence.loadData(), wakeUps.restoreAlarm()]);
    runner.invalidateMatches();
    await runner.finishPendingChange();

    const { data } = getState(store);
    const editedData = unstoredData && withSetup(data, mergeSetups(data, unstoredData));
    const hasEdits = editedData !== null && findSetupProblem(editedData) === null;
    await runner.runCommand(hasEdits ? { type: 'edit', editedData } : { type: 'check' });
  }

  /** Runs beside the command queue, because its many device calls would delay a signal. */
  function refreshCapabilities(): Promise<void> {
    return enqueueCapabilityRefresh(async () => {
      const previous = getState(store).capabilities;
      const capabilities = keepIfEqual(previous, (await readCapabilities(services)) ?? previous);
      updateState(store, { capabilities });

      const isNewlyAllowed = (key: SettingKey): boolean =>
        capabilities?.settings[key] === 'ok' && previous?.settings[key] !== 'ok';
      await commandQueue(async () => {
        const { data } = getState(store);
        const nowMs = services.clock.getNowMs();
        await runner.runChange(
          await planSkippedSettings(data, services.deviceSettings, isNewlyAllowed, nowMs),
        );
        if (previous === null || capabilities === previous) return;
        // A notification that Android refused earlier may be allowed now.
        statusPublisher.invalidateStatus();
        await runner.runCommand({ type: 'check' });
      });
    });
  }

  async function alertOnLostSetup(): Promise<void> {
    const { storageProblem } = getState(store);
    if (storageProblem !== 'corruptSetup' && !persistence.isUnread()) return;
    const body = 'Events are not running. Open Attune to recover them.';
    await runPortCall('showAlert', () =>
      services.notifications.showAlert('Attune could not read your profiles', body),
    );
  }

  const start = once(() => {
    unsubscribeFromPermissions = services.permissions.subscribe(() => void runCheck());
    return commandQueue(async () => {
      await loadAndEvaluate();
      void refreshCapabilities();
      void enqueueOutput(alertOnLostSetup);
    });
  });

  const enqueueCommand: Enqueue = (task) => {
    void start();
    return commandQueue(task);
  };

  async function runCheck(): Promise<void> {
    let capabilityRefresh: Promise<void> | undefined;
    await enqueueCommand(async () => {
      wakeUps.invalidateAlarm();
      runner.invalidateMatches();
      await sources.refreshStates();
      if (getState(store).storageProblem === 'readFailed') await loadAndEvaluate();
      else await runner.runCommand({ type: 'check' });
      capabilityRefresh = refreshCapabilities();
    });
    await capabilityRefresh;
  }

  return {
    ...createEditCommands(parts, runner, enqueueCommand),
    store,
    start,
    waitUntilIdle,
    runCheck,

    stop() {
      sources.unsubscribeAll();
      unsubscribeFromPermissions?.();
    },

    handleAlarm: () =>
      enqueueCommand(() => {
        wakeUps.invalidateAlarm();
        return runner.runCommand({ type: 'check' });
      }),

    handleClockChange: () =>
      enqueueCommand(async () => {
        wakeUps.forgetDueTime();
        wakeUps.invalidateAlarm();
        runner.invalidateMatches();
        await sources.refreshStates();
        await runner.runCommand({ type: 'check' });
      }),

    activateProfile: (profileId, options) =>
      enqueueCommand(async () => {
        if (!indexById(getState(store).data.profiles).has(profileId)) return;
        await runner.runCommand({ type: 'activate', profileId, ...options });
      }),

    resumeEvents: () => enqueueCommand(() => runner.runCommand({ type: 'resume' })),

    listAutomaticBackups: () => enqueueOutput(() => listBackups(services.backupDirectory)),
    readAutomaticBackup: (name) => services.backupDirectory.readFile(name),

    retryStorage: () =>
      enqueueCommand(() =>
        persistence.isStored() || persistence.isUnread()
          ? loadAndEvaluate()
          : persistence.commitData(getState(store).data),
      ),

    discardCorruptData: () =>
      enqueueCommand(async () => {
        if (!persistence.isUnread()) await persistence.overwriteStorage();
      }),
  };
}
