import isEmpty from 'lodash/isEmpty';

import type { Activation } from '../activation-log';
import type { AppData } from '../app-data';
import { indexById, keepIfEqual } from '../collections';
import type { AutomationEvent } from '../events/event';
import { compactLayers } from '../layers/compaction';
import type { Layer } from '../layers/layer';
import type { LayerContext } from '../layers/layer-context';
import type { EventsById } from '../layers/rank';
import type { SettingKey, SettingValues } from '../settings/setting-values';
import { listActivations } from './activations';
import type { Command } from './command';
import {
  getActionValues,
  getChangedValues,
  getLayerOutcome,
  listUnsavedKeys,
} from './device-writes';
import { type EventTransitions, listEventsEndedByEdit } from './event-transitions';
import {
  applyEdits,
  applyEventEnds,
  applyEventStarts,
  applyManualCommand,
  applyTimerEnd,
  type LayerDraft,
  releaseInterruptedLayers,
} from './layer-changes';
import { createEventLookup } from './trigger-index';
import type { TriggerMatches } from './trigger-matches';

type StepInput = {
  data: AppData;
  /** `data` with the command's edit. */
  edited: AppData;
  command: Command;
  matches: TriggerMatches;
  nowMs: number;
};

type LayerEffects = {
  writes: SettingValues;
  unsavedKeys: SettingKey[];
  activations: Activation[];
  layers: Layer[];
  activeProfileId: string | null;
};

/** The index in `matches` describes the edited list, so the list from before an edit needs its own. */
function getPreviousEvents({ data, edited, matches }: StepInput): EventsById {
  return data.events === edited.events
    ? createEventLookup(data.events, matches)
    : indexById(data.events);
}

/** Handles the edit, then ends, then starts, then the manual command. */
export function changeLayers(
  input: StepInput,
  transitions: EventTransitions,
): LayerDraft & { events: AutomationEvent[] } {
  const { data, edited, command, matches, nowMs } = input;
  let lastLayerId = Math.max(...data.runtime.layers.map(({ id }) => id));
  const createLayerId = (): number => (lastLayerId += 1);
  const { profiles, appSettings } = edited;
  const before: LayerContext = { profiles, createLayerId, events: getPreviousEvents(input) };
  const after: LayerContext = { ...before, events: createEventLookup(transitions.events, matches) };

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

/** Compares the changed layers with those of `data`, then compacts them. */
export function getLayerEffects(
  input: StepInput,
  { layers, changes, events }: LayerDraft & { events: AutomationEvent[] },
): LayerEffects {
  const { data, matches, nowMs } = input;
  const { profiles } = input.edited;
  if (layers === data.runtime.layers) {
    const { activeProfileId } = data.appSettings;
    return { layers, activeProfileId, writes: {}, unsavedKeys: [], activations: [] };
  }

  const before = getLayerOutcome(data.runtime.layers, getPreviousEvents(input));
  const after = getLayerOutcome(layers, createEventLookup(events, matches));
  const activeProfileId = after.activeLayer?.profileId ?? null;
  const writes = {
    ...getChangedValues(before, after),
    ...getActionValues(changes, before, after, profiles),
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
