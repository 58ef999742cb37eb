import noop from 'lodash/noop';
import once from 'lodash/once';

import { indexById } from '@/domain/collections';
import type { Services } from '@/ports/services';
import type { Unsubscribe } from '@/ports/unsubscribe';

import { listBackups } from './automatic-backups';
import { createAutomationRunner, type EngineParts } from './automation-runner';
import { createCapabilityRefresh } from './capability-refresh';
import { createEditCommands } from './edit-commands';
import type { Engine } from './engine-types';
import { alertOnLostSetup, loadAndEvaluate } from './loading';
import { createPersistence } from './persistence';
import { createSourceSubscriptions } from './source-subscriptions';
import { createStatusPublisher } from './status-publisher';
import { createStore, getState } from './store';
import { createTaskQueues, type Enqueue } from './task-queues';
import { createWakeUps } from './wake-ups';

export function createEngine(services: Services): Engine {
  const { createQueue, waitUntilIdle } = createTaskQueues();
  const commandQueue = createQueue();
  const enqueueOutput = createQueue();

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
  const refreshCapabilities = createCapabilityRefresh(parts, runner, commandQueue, createQueue());
  let unsubscribeFromPermissions: Unsubscribe | undefined;

  const start = once(() => {
    unsubscribeFromPermissions = services.permissions.subscribe(() => {
      // The queue has logged the failure.
      runCheck().catch(noop);
    });
    return commandQueue(async () => {
      await loadAndEvaluate(parts, runner);
      void refreshCapabilities();
      void enqueueOutput(() => alertOnLostSetup(parts));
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
      if (getState(store).storageProblem === 'readFailed') await loadAndEvaluate(parts, runner);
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
          ? loadAndEvaluate(parts, runner)
          : persistence.commitData(getState(store).data),
      ),

    discardCorruptData: () =>
      enqueueCommand(async () => {
        if (!persistence.isUnread()) await persistence.overwriteStorage();
      }),
  };
}
