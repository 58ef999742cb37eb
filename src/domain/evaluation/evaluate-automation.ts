import isEmpty from 'lodash/isEmpty';

import { type Activation, appendNotices, type Notice } from '../activation-log';
import type { AppData } from '../app-data';
import { indexById, keepIfEqual, withFields } from '../collections';
import { type AutomationEvent, getDeadlineMs } from '../events/event';
import { compactLayers } from '../layers/compaction';
import { findTimedLayer, type Layer } from '../layers/layer';
import type { LayerContext } from '../layers/layer-context';
import type { SettingKey, SettingValues } from '../settings/setting-values';
import { toTimestamp } from '../timestamps';
import type { SourceStates } from '../triggers/source-state';
import { listActivations } from './activations';
import type { Command } from './command';
import {
  getActionValues,
  getChangedValues,
  getLayerOutcome,
  listUnsavedKeys,
} from './device-writes';
import { getEditedTriggerStates } from './edited-trigger-states';
import {
  type EventTransitions,
  listEventsEndedByEdit,
  transitionEvents,
} from './event-transitions';
import {
  applyEdits,
  applyEventEnds,
  applyEventStarts,
  applyManualCommand,
  applyTimerEnd,
  type LayerDraft,
  releaseInterruptedLayers,
} from './layer-changes';
import { createTriggerMatches, type TriggerMatches, updateTriggerMatches } from './trigger-matches';

export type EvaluationInput = {
  data: AppData;
  command: Command;
  sources: SourceStates;
  nowMs: number;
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
  /** The earliest deadline or boundary. */
  wakeUpMs: number | null;
};

type LayerEffects = Pick<Evaluation, 'writes' | 'unsavedKeys' | 'activations'> & {
  layers: Layer[];
  activeProfileId: string | null;
};

/** Handles the edit, then ends, then starts, then the manual command. */
function changeLayers(
  { data, command, nowMs }: EvaluationInput,
  edited: AppData,
  transitions: EventTransitions,
  matches: TriggerMatches,
): LayerDraft & { events: AutomationEvent[] } {
  let lastLayerId = Math.max(...data.runtime.layers.map(({ id }) => id));
  const createLayerId = (): number => (lastLayerId += 1);
  const { profiles, appSettings } = edited;
  const before: LayerContext = { profiles, createLayerId, events: indexById(data.events) };
  const after: LayerContext = { profiles, createLayerId, events: indexById(transitions.events) };

  let draft: LayerDraft = { layers: data.runtime.layers, changes: [] };
  let { endedEvents } = transitions;
  if (command.type === 'edit') {
    draft = applyEdits(draft, data, edited, after);
    endedEvents = [...listEventsEndedByEdit(data, edited), ...endedEvents];
  }
  draft = applyTimerEnd(draft, nowMs, before);
  draft = applyEventEnds(draft, endedEvents, before);
  draft = applyEventStarts(draft, transitions.startedEvents, after);
  draft = releaseInterruptedLayers(draft, appSettings.eventsEnabled, matches, after);

  return command.type === 'activate' || command.type === 'resume'
    ? applyManualCommand(draft, transitions.events, command, nowMs, after)
    : { ...draft, events: transitions.events };
}

function getLayerEffects(
  { data, nowMs }: EvaluationInput,
  { profiles }: AppData,
  { layers, changes, events }: LayerDraft & { events: AutomationEvent[] },
): LayerEffects {
  if (layers === data.runtime.layers) {
    const { activeProfileId } = data.appSettings;
    return { layers, activeProfileId, writes: {}, unsavedKeys: [], activations: [] };
  }

  const before = getLayerOutcome(data.runtime.layers, indexById(data.events));
  const after = getLayerOutcome(layers, indexById(events));
  const activeProfileId = after.activeLayer?.profileId ?? null;
  const isActiveLayerNew = changes.some(
    ({ addedLayer }) => addedLayer && addedLayer.id === after.activeLayer?.id,
  );
  const writes = {
    ...getChangedValues(before, after),
    ...(isActiveLayerNew && activeProfileId && getActionValues(activeProfileId, profiles)),
  };
  const hasWrites = !isEmpty(writes);
  const compactedLayers = compactLayers(layers);
  return {
    // Only an edit can rebuild the layers without changing them.
    layers:
      changes.length > 0 ? compactedLayers : keepIfEqual(data.runtime.layers, compactedLayers),
    activeProfileId,
    writes,
    unsavedKeys: listUnsavedKeys(before, after, compactedLayers),
    activations: listActivations({ changes, before, after, hasWrites, profiles, nowMs }),
  };
}

function getWakeUpMs(
  { events, runtime }: AppData,
  matches: TriggerMatches,
  nowMs: number,
): number | null {
  const timedLayer = findTimedLayer(runtime.layers);
  let wakeUpMs = timedLayer ? Date.parse(timedLayer.endAt) : Infinity;
  for (const { boundaryMs } of matches.typeStatuses.values()) {
    wakeUpMs = Math.min(wakeUpMs, boundaryMs);
  }
  for (const event of events) {
    if (event.delayStartedAt === null) continue;
    // A past deadline waits for a pending source, whose timeout is a boundary.
    const deadlineMs = getDeadlineMs(event);
    if (deadlineMs !== null && deadlineMs > nowMs) wakeUpMs = Math.min(wakeUpMs, deadlineMs);
  }
  return wakeUpMs === Infinity ? null : wakeUpMs;
}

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
  );
  const draft = changeLayers(input, edited, transitions, matches);
  const { layers, activeProfileId, ...effects } = getLayerEffects(input, edited, draft);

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
  return { ...effects, data: nextData, matches, startedEvents, wakeUpMs };
}
