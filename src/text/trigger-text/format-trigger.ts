import upperFirst from 'lodash/upperFirst';

import type { Trigger, TriggerParams, TriggerType } from '@/domain/triggers/trigger';

import { ACTIVITY_PHRASES } from './activity-phrases';
import { CONNECTION_PHRASES } from './connection-phrases';
import type { TriggerTextContext } from './context';
import { negatePhrases, type PhraseBuilders, type TriggerPhrases } from './phrases';
import { SCHEDULE_PHRASES } from './schedule-phrases';

const PHRASE_BUILDERS: PhraseBuilders<TriggerType> = {
  ...SCHEDULE_PHRASES,
  ...CONNECTION_PHRASES,
  ...ACTIVITY_PHRASES,
};

function buildPhrases<Type extends TriggerType>(
  { type, params, isNegated }: { type: Type; params: TriggerParams<Type>; isNegated: boolean },
  context: TriggerTextContext,
): TriggerPhrases {
  const phrases = PHRASE_BUILDERS[type](params, context);
  return isNegated ? negatePhrases(phrases) : phrases;
}

/** For use after "If": "connected to Office". */
export function formatTriggerCondition(trigger: Trigger, context: TriggerTextContext): string {
  return buildPhrases(trigger, context).condition;
}

/** A row's title: "Mon–Fri, 09:00–17:00" or "Not connected to Office". */
export function formatTrigger(trigger: Trigger, context: TriggerTextContext): string {
  return upperFirst(formatTriggerCondition(trigger, context));
}

/** The text of a chip beside the type's icon: "Office" or "Up to 20%". */
export function formatTriggerBrief(trigger: Trigger, context: TriggerTextContext): string {
  return buildPhrases(trigger, context).brief;
}
