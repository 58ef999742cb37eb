import * as z from 'zod';

import { idSchema } from './common-schemas';

const launchTargetSchema = z.enum(['activator', 'editor']);

/** The app settings that an export file carries. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  statusBarNotif: z.boolean(),
  toast: z.boolean(),
  iconStyle: z.enum(['colour', 'monochrome']),
  launchTargets: z.object({
    home: launchTargetSchema,
    widget: launchTargetSchema,
    notif: launchTargetSchema,
  }),
  profileFilter: z.enum(['all', 'activator']),
  eventFilter: z.enum(['all', 'running', 'paused', 'stopped']),
  eventSort: z.enum(['name', 'priority', 'startProfile', 'manual']),
  editorView: z.enum(['profiles', 'events']),
});

export const appSettingsSchema = preferencesSchema.extend({
  eventsEnabled: z.boolean(),
  activeProfileId: idSchema.nullable(),
});

export type LaunchTarget = z.infer<typeof launchTargetSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type AppSettings = z.infer<typeof appSettingsSchema>;

export const DEFAULT_APP_SETTINGS: AppSettings = {
  theme: 'system',
  statusBarNotif: true,
  toast: true,
  iconStyle: 'colour',
  launchTargets: { home: 'editor', widget: 'activator', notif: 'activator' },
  profileFilter: 'all',
  eventFilter: 'all',
  eventSort: 'priority',
  editorView: 'profiles',
  eventsEnabled: true,
  activeProfileId: null,
};
