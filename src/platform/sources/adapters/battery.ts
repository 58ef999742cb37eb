import { createAnswer, NO_ANSWER, type SourceAdapter } from '../source-adapter';

/** The part of expo-battery in use. The level is from 0 to 1, or -1 when it is unknown. */
export type BatteryLibrary = { getBatteryLevelAsync(): Promise<number> };

export function createBatteryAdapter(battery: BatteryLibrary): SourceAdapter<'battery'> {
  return {
    async convertSnapshot({ isPluggedIn }) {
      const level = await battery.getBatteryLevelAsync();
      if (level < 0) return NO_ANSWER;
      return createAnswer({ levelPct: Math.round(level * 100), isCharging: isPluggedIn });
    },
  };
}
