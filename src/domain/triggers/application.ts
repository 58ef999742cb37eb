import * as z from 'zod';

import { appIdSchema } from '../common-schemas';
import type { TriggerDefinition } from './definition';

export const applicationParamsSchema = z.object({
  appIds: z.array(appIdSchema).min(1, 'Choose at least one app'),
});

export type ApplicationParams = z.infer<typeof applicationParamsSchema>;
export type ApplicationReading = { foregroundAppId: string | null };

export const applicationTrigger: TriggerDefinition<ApplicationParams, ApplicationReading> = {
  defaultParams: { appIds: [] },
  matchReading: ({ appIds }, { foregroundAppId }) => ({
    isMatch: foregroundAppId !== null && appIds.includes(foregroundAppId),
  }),
  isSampled: () => true,
};
