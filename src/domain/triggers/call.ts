import * as z from 'zod';

import { delaySchema, phoneNumberSchema } from '../common-schemas';
import type { TriggerDefinition } from './definition';
import { isListedPhoneNumber } from './filters';
import { matchAfterOccurrence } from './intervals';

export const callParamsSchema = z
  .object({
    callState: z.enum(['ringing', 'active', 'missed']),
    phoneNumbers: z.array(phoneNumberSchema),
    /** Used by `missed` only. */
    durationSec: delaySchema,
  })
  .refine(({ callState, durationSec }) => callState !== 'missed' || durationSec > 0, {
    path: ['durationSec'],
    error: 'Choose at least 1 second',
  });

export type CallParams = z.infer<typeof callParamsSchema>;

/** A withheld number is null. */
export type CallReading = {
  callState: 'idle' | 'ringing' | 'active';
  phoneNumber: string | null;
  missedCalls: { phoneNumber: string | null; at: string }[];
};

export const callTrigger: TriggerDefinition<CallParams, CallReading> = {
  defaultParams: { callState: 'ringing', phoneNumbers: [], durationSec: 300 },
  matchReading({ callState, phoneNumbers, durationSec }, reading, context) {
    const isListed = ({ phoneNumber }: { phoneNumber: string | null }): boolean =>
      isListedPhoneNumber(phoneNumbers, phoneNumber);
    if (callState === 'missed') {
      return matchAfterOccurrence(reading.missedCalls.filter(isListed), durationSec, context);
    }
    return { isMatch: reading.callState === callState && isListed(reading) };
  },
  listRadios: () => ['airplane'],
};
