import { type Activation, appendNotices, type Notice } from '../activation-log';
import type { AppData } from '../app-data';
import { withFields } from '../collections';
import type { AutomationEvent } from '../events/event';
import type { SettingKey, SettingValues } from '../settings/setting-values';
import { toTimestamp } from '../timestamps';
import type { SourceStates } from '../triggers/source-state';
import type { Command } from './command';
import { getEditedTriggerStates } from './edited-trigger-states';
import { transitionEvents } from './event-transitions';
import { changeLayers, getLayerEffects } from './layer-step';
import { createTriggerMatches, type TriggerMatches, updateTriggerMatches } from './trigger-matches';
import { getWakeUpMs } from './wake-up';

type EvaluationInput = {
  data: AppData;
  command: Command;
  sources: SourceStates;
  nowMs: number;
  /** The wake-up that the previous evaluation asked for. Long before `nowMs`, it shows downtime. */
  dueMs?: number | null;
  /** From the evaluation that returned `data`; null matches every trigger again. */
  previousMatches: TriggerMatches | null;
};

export type Evaluation = {
  /** Each collection that did not change keeps its reference. */
  data: AppData;
  matches: TriggerMatches;
  /** The final value of each setting to write. */
  writes: SettingValues;
  /** The settings whose device values belong in the base layer before the writes. */
  unsavedKeys: SettingKey[];
  activations: Activation[];
  startedEvents: AutomationEvent[];
  /** Stopped by the loop guard; `matches` still lists their triggers. */
  loopingEvents: AutomationEvent[];
  /** The earliest deadline or boundary. */
  wakeUpMs: number | null;
};

/** The app's one set of rules. The engine, the forecast and the explanations all call it. */
export function evaluateAutomation(input: EvaluationInput): Evaluation {
  const { data, command, sources, nowMs } = input;
  const edited = command.type === 'edit' ? command.editedData : data;
  const areEventsEdited =
    edited.events !== data.events ||
    edited.triggers !== data.triggers ||
    edited.appSettings.eventsEnabled !== data.appSettings.eventsEnabled;
  const previousMatches = areEventsEdited ? null : input.previousMatches;

  const { matches, triggerStates, changedEventIndexes } = updateTriggerMatches(
    previousMatches ?? createTriggerMatches(edited),
    areEventsEdited ? getEditedTriggerStates(data, edited, nowMs) : data.runtime.triggerStates,
    sources,
    nowMs,
  );
  const transitions = transitionEvents(
    edited,
    matches,
    previousMatches && changedEventIndexes,
    nowMs,
    input.dueMs ?? nowMs,
  );
  const stepInput = { data, edited, command, matches, nowMs };
  const draft = changeLayers(stepInput, transitions);
  const { layers, activeProfileId, ...effects } = getLayerEffects(stepInput, draft);

  const { recentStarts, startedEvents, loopingEvents } = transitions;
  const notices = loopingEvents.map(({ id, name }): Notice => ({
    type: 'loopStopped',
    at: toTimestamp(nowMs),
    eventId: id,
    eventName: name,
  }));
  const nextData: AppData = {
    ...edited,
    events: draft.events,
    appSettings: withFields(edited.appSettings, { activeProfileId }),
    runtime: withFields(data.runtime, { layers, triggerStates, recentStarts }),
    notices: appendNotices(data.notices, notices),
  };
  const wakeUpMs = getWakeUpMs(nextData, matches, nowMs);
  return { ...effects, data: nextData, matches, startedEvents, loopingEvents, wakeUpMs };
}
