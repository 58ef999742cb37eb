import { groupByKey } from '../collections';
import { getDistanceM } from '../triggers/location';
import { matchTrigger } from '../triggers/match-trigger';
import { POSITIONS } from '../triggers/orientation';
import type { Reading } from '../triggers/source-state';
import type { Trigger, TriggerType } from '../triggers/trigger';
import { listBlockers } from './trigger-blockers';
import { getTriggerKey } from './weekly-schedule';

const BOOLEANS = [true, false];
/** No trigger can list an empty network name. */
const UNLISTED_SSID = '';

/**
 * The readings at which the result of `trigger` can change. Together, those of several triggers of
 * one type cover every combination of their results. Empty when the readings cannot be enumerated.
 */
function listTestReadings(trigger: Trigger): Reading[] {
  switch (trigger.type) {
    case 'battery': {
      const { minPct, maxPct } = trigger.params;
      return [minPct - 1, minPct, maxPct, maxPct + 1]
        .filter((levelPct) => levelPct >= 0 && levelPct <= 100)
        .flatMap((levelPct) => BOOLEANS.map((isCharging) => ({ levelPct, isCharging })));
    }
    case 'screen':
      return BOOLEANS.flatMap((isOn) => BOOLEANS.map((isLocked) => ({ isOn, isLocked })));
    case 'orientation':
      return POSITIONS.map((position) => ({ position }));
    case 'application':
      return [...trigger.params.appIds, null].map((foregroundAppId) => ({ foregroundAppId }));
    case 'cell':
      return [...trigger.params.cellIds, null].map((cellId) => ({ cellId }));
    case 'wifi':
      if (trigger.params.mode === 'nearby') return [];
      return [...trigger.params.ssids, UNLISTED_SSID, null].map((connectedSsid) => ({
        connectedSsid,
        nearbySsids: null,
      }));
    case 'call':
      if (trigger.params.callState === 'missed') return [];
      return (['idle', 'ringing', 'active'] as const).flatMap((callState) =>
        [...trigger.params.phoneNumbers, null].map((phoneNumber) => ({
          callState,
          phoneNumber,
          missedCalls: [],
        })),
      );
    default:
      return [];
  }
}

/** Whether no reading satisfies all of `triggers`, which have one type. */
function hasNoCommonReading(triggers: Trigger[]): boolean {
  const testableTriggers = triggers.filter((trigger) => listTestReadings(trigger).length > 0);
  const isSatisfying = (reading: Reading): boolean =>
    testableTriggers.every(
      (trigger) =>
        matchTrigger(trigger, { status: 'available', reading }, {}, 0).match === 'matched',
    );
  return (
    testableTriggers.length > 0 && !testableTriggers.flatMap(listTestReadings).some(isSatisfying)
  );
}

function excludesTrigger(first: Trigger, second: Trigger): boolean {
  if (first.isNegated)
    return getTriggerKey({ ...first, isNegated: false }) === getTriggerKey(second);
  if (first.type === 'location' && second.type === 'location' && !second.isNegated) {
    return getDistanceM(first.params, second.params) > first.params.radiusM + second.params.radiusM;
  }
  // A message or a scan keeps matching for its duration, after the radio has gone off.
  if (first.type !== 'radio' || 'durationSec' in second.params) return false;
  const requiredStates: Partial<Record<string, boolean>> = first.params.radioStates;
  return listBlockers(second).some(({ key, value }) => requiredStates[key] === value);
}

/** The types of some of `triggers` that can never match at once. Time triggers are left out. */
export function findContradiction(triggers: readonly Trigger[]): TriggerType[] | undefined {
  const sourceTriggers = triggers.filter(({ type }) => type !== 'time');
  for (const [type, group] of groupByKey(sourceTriggers, (trigger) => trigger.type)) {
    const isPlainTrigger = group.length === 1 && !group[0]?.isNegated;
    if (!isPlainTrigger && hasNoCommonReading(group)) return [type];
  }
  for (const first of sourceTriggers) {
    const second = sourceTriggers.find((other) => other !== first && excludesTrigger(first, other));
    if (second) return [...new Set([first.type, second.type])];
  }
  return undefined;
}
