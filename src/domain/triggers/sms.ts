import * as z from 'zod';

import { durationSchema, phoneNumberSchema, textFilterSchema } from '../common-schemas';
import type { TriggerDefinition } from './definition';
import { containsText, isListedPhoneNumber } from './filters';
import { matchAfterOccurrence } from './intervals';

export const smsParamsSchema = z.object({
  phoneNumbers: z.array(phoneNumberSchema),
  textContains: textFilterSchema,
  durationSec: durationSchema,
});

export type SmsParams = z.infer<typeof smsParamsSchema>;
export type SmsReading = { messages: { phoneNumber: string | null; text: string; at: string }[] };

export const smsTrigger: TriggerDefinition<SmsParams, SmsReading> = {
  defaultParams: { phoneNumbers: [], textContains: '', durationSec: 300 },
  matchReading({ phoneNumbers, textContains, durationSec }, { messages }, context) {
    const matchingMessages = messages.filter(
      ({ phoneNumber, text }) =>
        isListedPhoneNumber(phoneNumbers, phoneNumber) && containsText(text, textContains),
    );
    return matchAfterOccurrence(matchingMessages, durationSec, context);
  },
  listRadios: () => ['airplane'],
};
