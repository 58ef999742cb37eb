import * as z from 'zod';

import { settingKeySchema } from './setting-values';

/** A setting that the device did not take, with the reason. */
export const skippedSettingSchema = z.object({
  key: settingKeySchema,
  value: z.union([z.string(), z.number(), z.boolean()]),
  reason: z.enum(['unsupported', 'denied', 'failed', 'requiresUserAction']),
});

export type SkippedSetting = z.infer<typeof skippedSettingSchema>;
export type SkipReason = SkippedSetting['reason'];
