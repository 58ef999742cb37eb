import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import type { AppData, Runtime } from '../app-data';
import { indexById, keepIfEqual } from '../collections';
import { getTriggerDefinition } from '../triggers/registry';
import { listTriggersInUse } from './trigger-index';

/** Drops the states of deleted or changed triggers, and initializes those that come into use. */
export function getEditedTriggerStates(
  previous: AppData,
  edited: AppData,
  nowMs: number,
): Runtime['triggerStates'] {
  const previousById = indexById(previous.triggers);
  const editedById = indexById(edited.triggers);
  const hasSameParams = (id: string): boolean =>
    editedById.has(id) && isEqual(previousById.get(id)?.params, editedById.get(id)?.params);

  const states = pickBy(previous.runtime.triggerStates, (_state, id) => hasSameParams(id));
  const previouslyInUse = indexById(listTriggersInUse(previous));
  for (const { id, type, params } of listTriggersInUse(edited)) {
    if (previouslyInUse.has(id) && hasSameParams(id)) continue;
    const { noAnswerSince, ...state } = states[id] ?? {};
    states[id] = getTriggerDefinition(type).getInitialState?.(params, { nowMs, state }) ?? state;
  }
  return keepIfEqual(
    previous.runtime.triggerStates,
    pickBy(states, (state) => !isEmpty(state)),
  );
}
