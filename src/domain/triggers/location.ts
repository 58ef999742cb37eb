import * as z from 'zod';

import { createIntegerSchema, MAX_NAME_LENGTH } from '../common-schemas';
import type { TriggerDefinition } from './definition';

const MIN_RADIUS_M = 50;
const MAX_RADIUS_M = 10_000;
const EARTH_RADIUS_M = 6_371_000;

function createCoordinateSchema(label: string, limit: number): z.ZodNumber {
  const error = `Enter a ${label} from −${limit} to ${limit}`;
  return z.number({ error }).min(-limit, { error }).max(limit, { error });
}

export const locationParamsSchema = z.object({
  lat: createCoordinateSchema('latitude', 90),
  lon: createCoordinateSchema('longitude', 180),
  radiusM: createIntegerSchema(MIN_RADIUS_M, MAX_RADIUS_M),
  label: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`)
    .optional(),
});

export type LocationParams = z.infer<typeof locationParamsSchema>;
export type Coordinates = { lat: number; lon: number };
export type LocationReading = Coordinates & { accuracyM: number };

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const locationTrigger: TriggerDefinition<LocationParams, LocationReading> = {
  // NaN fails validation, so a form cannot save a point that the owner never chose.
  defaultParams: { lat: NaN, lon: NaN, radiusM: 200 },
  matchReading: (params, reading) => ({ isMatch: getDistanceM(params, reading) <= params.radiusM }),
  listRadios: () => ['gps'],
  isSampled: () => true,
};
