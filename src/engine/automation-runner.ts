import { withFields } from '@/domain/collections';
import type { Command } from '@/domain/evaluation/command';
import { type Evaluation, evaluateAutomation } from '@/domain/evaluation/evaluate-automation';
import {
  beginChange,
  finishChange,
  listKeysToRead,
  listPendingWrites,
  type PlannedChange,
} from '@/domain/evaluation/pending-change';
import { getRequiredSources } from '@/domain/evaluation/required-sources';
import type { TriggerMatches } from '@/domain/evaluation/trigger-matches';
import type { Services } from '@/ports/services';

import { readDeviceValues, writeDeviceValues } from './device-access';
import { type CommandOutcome, sendFeedback } from './feedback';
import type { Persistence } from './persistence';
import type { SourceSubscriptions } from './source-subscriptions';
import type { StatusPublisher } from './status-publisher';
import { type EngineStore, getState, updateState } from './store';
import type { Enqueue } from './task-queues';
import type { WakeUps } from './wake-ups';

export type EngineParts = {
  services: Services;
  store: EngineStore;
  persistence: Persistence;
  sources: SourceSubscriptions;
  wakeUps: WakeUps;
  statusPublisher: StatusPublisher;
  /** Runs work that no later command has to wait for. */
  enqueueOutput: Enqueue;
};

/** Carries one command from the evaluation to the device. Its callers hold the command queue. */
export type AutomationRunner = {
  runCommand(command: Command): Promise<void>;
  /** Stores and writes a change that needs no evaluation. */
  runChange(change: PlannedChange): Promise<void>;
  /** Completes the writes that an earlier process stored but did not finish. */
  finishPendingChange(): Promise<void>;
  /** Makes the next evaluation match every trigger again. */
  invalidateMatches(): void;
};

export function createAutomationRunner(parts: EngineParts): AutomationRunner {
  const { services, store, persistence, sources, wakeUps, statusPublisher, enqueueOutput } = parts;
  const { clock, deviceSettings } = services;
  let previousMatches: TriggerMatches | null = null;

  /** The result decides which sources are needed, so it is final once those have been read. */
  async function evaluateWithSources(command: Command, nowMs: number): Promise<Evaluation> {
    const { data } = getState(store);
    const evaluation = evaluateAutomation({
      data,
      command,
      nowMs,
      dueMs: wakeUps.getDueMs(),
      previousMatches,
      sources: sources.getStates(),
    });
    const required = getRequiredSources(evaluation.data.events, evaluation.matches);
    const areSourcesChanged = await sources.updateSubscriptions(required);
    return areSourcesChanged ? evaluateWithSources(command, nowMs) : evaluation;
  }

  async function writePendingChange(): Promise<void> {
    const { data } = getState(store);
    const { pendingChange } = data.runtime;
    if (!pendingChange) return;
    const writes = listPendingWrites(pendingChange, clock.getNowMs());
    const skippedSettings = await writeDeviceValues(deviceSettings, writes);
    await persistence.commitData(
      finishChange(data, pendingChange, skippedSettings, services.createId),
    );
  }

  function reportOutcome(outcome: Omit<CommandOutcome, 'next'>): void {
    const next = getState(store).data;
    if (next === outcome.previous) return;
    void enqueueOutput(() => sendFeedback(services.notifications, { ...outcome, next }));
  }

  async function runChange(
    change: PlannedChange,
    startedEvents: CommandOutcome['startedEvents'] = [],
  ): Promise<void> {
    const previous = getState(store).data;
    const deviceValues = await readDeviceValues(deviceSettings, listKeysToRead(change));
    await persistence.commitData(
      withFields(previous, beginChange(change, deviceValues, clock.getNowMs())),
    );
    await writePendingChange();
    reportOutcome({ previous, activations: change.activations, startedEvents });
  }

  async function runCommand(command: Command): Promise<void> {
    const nowMs = clock.getNowMs();
    const evaluation = await evaluateWithSources(command, nowMs);
    const data = wakeUps.noteLateness(
      getState(store).data,
      evaluation.data,
      sources.getStates(),
      nowMs,
    );
    previousMatches = evaluation.matches;
    await runChange({ ...evaluation, data }, evaluation.startedEvents);
    updateState(store, { sources: sources.getStates() });

    // Empty stand-in data must not cancel the alarm or blank the widgets of the unread setup.
    if (persistence.isUnread()) return;
    await wakeUps.scheduleWakeUp(evaluation.wakeUpMs, data);
    void enqueueOutput(() => statusPublisher.publishStatus(getState(store).data));

    // A second evaluation releases the sources and the boundaries of the stopped events.
    if (evaluation.loopingEvents.length > 0) {
      previousMatches = null;
      await runCommand({ type: 'check' });
    }
  }

  return {
    runCommand,
    runChange,

    async finishPendingChange() {
      const previous = getState(store).data;
      await writePendingChange();
      reportOutcome({ previous, activations: [], startedEvents: [] });
    },

    invalidateMatches() {
      previousMatches = null;
    },
  };
}
