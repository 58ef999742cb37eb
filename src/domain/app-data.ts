import * as z from 'zod';

import { activationSchema, type LogEntry, type Notice } from './activation-log';
import { type AppSettings, DEFAULT_APP_SETTINGS } from './app-settings';
import { idSchema, timestampSchema } from './common-schemas';
import type { AutomationEvent } from './events/event';
import { createBaseLayer, layerSchema } from './layers/layer';
import type { Profile } from './profiles/profile';
import { settingValuesSchema } from './settings/setting-values';
import { skippedSettingSchema } from './settings/skipped-setting';
import { triggerStateSchema } from './triggers/definition';
import type { Trigger } from './triggers/trigger';

export const runtimeSchema = z.object({
  /** Oldest first; the first is the base layer. */
  layers: z.array(layerSchema).min(1),
  triggerStates: z.record(idSchema, triggerStateSchema),
  /** Start times of the last minute, for events that switch a radio which they read. */
  recentStarts: z.record(idSchema, z.array(timestampSchema)),
  /** Stored before the device is written, so that a restart can finish the work. */
  pendingChange: z
    .object({
      at: timestampSchema,
      values: settingValuesSchema,
      activations: z.array(activationSchema),
    })
    .nullable(),
  /** Settings whose latest write the device did not take. */
  skippedSettings: z.array(skippedSettingSchema),
});

export type Runtime = z.infer<typeof runtimeSchema>;

/** What the owner builds. `profiles` is sorted by `order`, and `events` by `manualOrder`. */
export type Setup = { profiles: Profile[]; events: AutomationEvent[]; triggers: Trigger[] };

/** Everything that is stored, one field per storage key. `log` and `notices` are oldest first. */
export type AppData = Setup & {
  appSettings: AppSettings;
  runtime: Runtime;
  log: LogEntry[];
  notices: Notice[];
};

export function createRuntime(activeProfileId: string | null): Runtime {
  return {
    layers: [createBaseLayer(activeProfileId)],
    triggerStates: {},
    recentStarts: {},
    pendingChange: null,
    skippedSettings: [],
  };
}

export const EMPTY_APP_DATA: AppData = {
  profiles: [],
  events: [],
  triggers: [],
  appSettings: DEFAULT_APP_SETTINGS,
  runtime: createRuntime(null),
  log: [],
  notices: [],
};
