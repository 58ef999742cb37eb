import maxBy from 'lodash/maxBy';

import { SECOND_MS } from '@/domain/timestamps';
import { type Position, POSITIONS } from '@/domain/triggers/orientation';

import { createAnswer, NO_ANSWER, type Snapshot, type SourceAdapter } from '../source-adapter';

/** Accelerations are in m/s². */
const GRAVITY = 9.81;
/** A sample that differs from gravity by more shows a movement, not a position. */
const MAX_GRAVITY_DEVIATION = 2.5;
/** The lead that a new position needs over the previous one, so that a tilt near 45° cannot flap. */
const HYSTERESIS = 2;
/** The interval between reads during a continuous movement. */
const SAMPLING_INTERVAL_MS = 5 * SECOND_MS;

type Sample = Snapshot<'orientation'>['samples'][number];

/** Returns null for a sample taken during a movement. */
function getPosition({ x, y, z }: Sample, previous: Position | null): Position | null {
  if (Math.abs(Math.hypot(x, y, z) - GRAVITY) > MAX_GRAVITY_DEVIATION) return null;
  const gravityShares = { faceUp: z, faceDown: -z, portrait: Math.abs(y), landscape: Math.abs(x) };
  if (previous) gravityShares[previous] += HYSTERESIS;
  return maxBy(POSITIONS, (position) => gravityShares[position]) ?? null;
}

/** Keeps `previous` unless all samples agree on a position. */
function selectPosition(previous: Position | null, samples: Sample[]): Position | null {
  const [first, ...others] = samples.map((sample) => getPosition(sample, previous));
  return first && others.every((position) => position === first) ? first : previous;
}

export function createOrientationAdapter(): SourceAdapter<'orientation'> {
  let position: Position | null = null;

  return {
    convertSnapshot({ samples }) {
      position = samples.length > 0 ? selectPosition(position, samples) : null;
      return position ? createAnswer({ position }) : NO_ANSWER;
    },
    getSamplingOptions: () => ({ intervalMs: SAMPLING_INTERVAL_MS }),
  };
}
