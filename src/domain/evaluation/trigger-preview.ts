import isEqual from 'lodash/isEqual';

import type { AppData } from '../app-data';
import { indexById } from '../collections';
import type { TriggerState } from '../triggers/definition';
import { matchTrigger, type TriggerResult } from '../triggers/match-trigger';
import { getTriggerDefinition } from '../triggers/registry';
import type { SourceState, SourceStates } from '../triggers/source-state';
import type { Trigger } from '../triggers/trigger';
import { listTriggersInUse } from './trigger-index';

/** The result that a trigger, saved or not, has at present. */
export type TriggerPreview = TriggerResult & { trigger: Trigger; source: SourceState | undefined };

type PreviewContext = { data: AppData; sources: SourceStates; nowMs: number };

/** The engine's state while it tracks `trigger`; otherwise the state that saving would give. */
function getPreviewState(
  { id, type, params }: Trigger,
  previous: TriggerPreview | undefined,
  { data, nowMs }: PreviewContext,
): TriggerState {
  const savedTrigger = indexById(data.triggers).get(id);
  const isSaved = savedTrigger !== undefined && isEqual(savedTrigger.params, params);
  const savedState = isSaved ? data.runtime.triggerStates[id] : undefined;
  const isInUse = isSaved && listTriggersInUse({ ...data, triggers: [savedTrigger] }).length > 0;
  if (isInUse && savedState) return savedState;
  if (previous && isEqual(previous.trigger.params, params)) return previous.state;

  const state = savedState ?? {};
  return getTriggerDefinition(type).getInitialState?.(params, { nowMs, state }) ?? state;
}

/** Matches `triggers` without storing anything; `previousPreviews` carries their states forward. */
export function previewTriggers(
  triggers: readonly Trigger[],
  previousPreviews: readonly TriggerPreview[],
  context: PreviewContext,
): TriggerPreview[] {
  return triggers.map((trigger) => {
    const previous = previousPreviews.find((preview) => preview.trigger.id === trigger.id);
    const source = trigger.type === 'time' ? undefined : context.sources[trigger.type];
    const state = getPreviewState(trigger, previous, context);
    return { ...matchTrigger(trigger, source, state, context.nowMs), trigger, source };
  });
}
