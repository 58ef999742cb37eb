import type { TriggerParams, TriggerType } from '@/domain/triggers/trigger';

import type { TriggerTextContext } from './context';

/** Each phrase is written as inside a sentence; names keep their own case. */
export type TriggerPhrases = {
  condition: string;
  negatedCondition: string;
  /** The text of a chip, which is shown as it is. */
  brief: string;
  /** Defaults to "Not: <brief>". */
  negatedBrief?: string;
};

export type PhraseBuilders<Type extends TriggerType> = {
  [Key in Type]: (params: TriggerParams<Key>, context: TriggerTextContext) => TriggerPhrases;
};

/** For a condition that "not" negates when it stands in front. */
export function createPhrases(condition: string, brief: string): TriggerPhrases {
  return { condition, negatedCondition: `not ${condition}`, brief };
}

export function negatePhrases(phrases: TriggerPhrases): TriggerPhrases {
  return {
    condition: phrases.negatedCondition,
    negatedCondition: phrases.condition,
    brief: phrases.negatedBrief ?? `Not: ${phrases.brief}`,
    negatedBrief: phrases.brief,
  };
}
