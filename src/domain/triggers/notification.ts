import * as z from 'zod';

import { appIdSchema, textFilterSchema } from '../common-schemas';
import type { TriggerDefinition } from './definition';
import { containsText, isListedOrAny } from './filters';

const OWN_APP_ID = 'app.attune.profiles';

export const notificationParamsSchema = z.object({
  appIds: z.array(appIdSchema),
  textContains: textFilterSchema,
});

export type NotificationParams = z.infer<typeof notificationParamsSchema>;

export type NotificationReading = {
  notifications: { appId: string; title: string; text: string }[];
};

export const notificationTrigger: TriggerDefinition<NotificationParams, NotificationReading> = {
  defaultParams: { appIds: [], textContains: '' },
  matchReading: ({ appIds, textContains }, { notifications }) => ({
    isMatch: notifications.some(
      ({ appId, title, text }) =>
        appId !== OWN_APP_ID &&
        isListedOrAny(appIds, appId) &&
        (containsText(title, textContains) || containsText(text, textContains)),
    ),
  }),
};
