import * as z from 'zod';

import { idSchema, timestampSchema } from '../common-schemas';
import { settingValuesSchema } from '../settings/setting-values';

const commonFields = {
  /** Identifies the layer when it moves or changes kind. */
  id: z.number().int(),
  profileId: idSchema.nullable(),
  /** The layer still decides the active profile, which is then "none". */
  isProfileDeleted: z.boolean(),
  /** A copy of the profile's effective settings. */
  settings: settingValuesSchema,
};

export const layerSchema = z.discriminatedUnion('kind', [
  /** The first layer, which holds the saved device values, or what an ended event left. */
  z.object({ ...commonFields, kind: z.literal('applied') }),
  /** An applied layer that the owner chose, which "Resume events" can remove. */
  z.object({ ...commonFields, kind: z.literal('manual') }),
  /** Its event is running, paused, or interrupted by the global switch. */
  z.object({ ...commonFields, kind: z.literal('event'), eventId: idSchema }),
  z.object({ ...commonFields, kind: z.literal('timed'), endAt: timestampSchema }),
]);

export type Layer = z.infer<typeof layerSchema>;
export type TimedLayer = Extract<Layer, { kind: 'timed' }>;

export function createBaseLayer(profileId: string | null): Layer {
  return { id: 0, kind: 'applied', profileId, isProfileDeleted: false, settings: {} };
}

export function isAppliedLayer(layer: Layer): boolean {
  return layer.kind === 'applied' || layer.kind === 'manual';
}

export function hasProfile(layer: Layer): boolean {
  return layer.profileId !== null || layer.isProfileDeleted;
}

export function findTimedLayer(layers: readonly Layer[]): TimedLayer | undefined {
  return layers.find((layer) => layer.kind === 'timed');
}
