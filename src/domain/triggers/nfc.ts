import * as z from 'zod';

import { durationSchema, idSchema } from '../common-schemas';
import { toTimestamp } from '../timestamps';
import type { MatchOutcome, TriggerDefinition, TriggerState } from './definition';
import { matchAfterOccurrence } from './intervals';

export const nfcParamsSchema = z.object({
  tagIds: z.array(idSchema).min(1, 'Scan at least one tag'),
  /** With null, each scan toggles the trigger. */
  durationSec: durationSchema.nullable(),
});

export type NfcParams = z.infer<typeof nfcParamsSchema>;
export type NfcReading = { scans: { tagId: string; at: string }[] };

function getHandledUntilMs({ occurredAt }: TriggerState): number {
  return occurredAt ? Date.parse(occurredAt) : -Infinity;
}

function matchToggle(scans: NfcReading['scans'], state: TriggerState): MatchOutcome {
  const handledUntilMs = getHandledUntilMs(state);
  const newScansMs = scans.map(({ at }) => Date.parse(at)).filter((ms) => ms > handledUntilMs);
  const wasOn = state.isToggledOn ?? false;
  if (newScansMs.length === 0) return { isMatch: wasOn };

  const isToggledOn = newScansMs.length % 2 === 1 ? !wasOn : wasOn;
  const occurredAt = toTimestamp(Math.max(...newScansMs));
  return { isMatch: isToggledOn, state: { isToggledOn, occurredAt } };
}

export const nfcTrigger: TriggerDefinition<NfcParams, NfcReading> = {
  defaultParams: { tagIds: [], durationSec: null },
  matchReading({ tagIds, durationSec }, reading, context) {
    const scans = reading.scans.filter(({ tagId }) => tagIds.includes(tagId));
    return durationSec === null
      ? matchToggle(scans, context.state)
      : matchAfterOccurrence(scans, durationSec, context);
  },
  listRadios: () => ['nfc'],
  // Scans from before the trigger came into use must not toggle it.
  getInitialState({ durationSec }, { nowMs, state }) {
    if (durationSec !== null) return state;
    return { ...state, occurredAt: toTimestamp(Math.max(nowMs - 1, getHandledUntilMs(state))) };
  },
};
