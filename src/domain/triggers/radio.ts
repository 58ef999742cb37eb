import * as z from 'zod';

import type { TriggerDefinition } from './definition';

export const RADIOS = ['wifi', 'bluetooth', 'mobileData', 'gps', 'nfc', 'airplane'] as const;

export const radioParamsSchema = z.object({
  radioStates: z
    .partialRecord(z.enum(RADIOS), z.boolean())
    .refine((states) => Object.keys(states).length > 0, 'Choose at least one radio'),
});

export type Radio = (typeof RADIOS)[number];
export type RadioParams = z.infer<typeof radioParamsSchema>;

/** A radio whose state cannot be read is missing. */
export type RadioReading = Partial<Record<Radio, boolean>>;

function listChosenRadios({ radioStates }: RadioParams): Radio[] {
  return RADIOS.filter((radio) => radioStates[radio] !== undefined);
}

export const radioTrigger: TriggerDefinition<RadioParams, RadioReading> = {
  defaultParams: { radioStates: {} },
  matchReading(params, reading) {
    const radios = listChosenRadios(params);
    if (radios.some((radio) => reading[radio] === !params.radioStates[radio])) {
      return { isMatch: false };
    }
    return { isMatch: radios.every((radio) => reading[radio] !== undefined) ? true : null };
  },
  listRadios: (params) => [...listChosenRadios(params), 'airplane'],
};
