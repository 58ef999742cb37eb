import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

import { PROFILE_COLORS } from './appearance';

/** A tie goes to the earliest entry of `PROFILE_COLORS`. */
export function findLeastUsedColor(profiles: readonly { color: string }[]): string {
  const useCounts = countBy(profiles, ({ color }) => color.toUpperCase());
  return minBy(PROFILE_COLORS, (color) => useCounts[color] ?? 0) ?? PROFILE_COLORS[0];
}
