import upperFirst from 'lodash/upperFirst';

import type { BatteryParams } from '@/domain/triggers/battery';

import { formatDuration } from '../time-text';
import { formatAlternatives, formatCatalogItems } from './context';
import { createPhrases, negatePhrases, type PhraseBuilders, type TriggerPhrases } from './phrases';
import { POSITION_NAMES } from './value-text';

type ActivityType =
  'battery' | 'call' | 'sms' | 'notification' | 'application' | 'screen' | 'orientation';

const CHARGING_PHRASES = { ...createPhrases('charging', 'Charging'), negatedBrief: 'Not charging' };

const SCREEN_ON_PHRASES: TriggerPhrases = {
  condition: 'screen on',
  negatedCondition: 'screen off',
  brief: 'Screen on',
  negatedBrief: 'Screen off',
};

const UNLOCKED_PHRASES: TriggerPhrases = {
  condition: 'screen on and unlocked',
  negatedCondition: 'screen off or locked',
  brief: 'Unlocked',
  negatedBrief: 'Off or locked',
};

function formatBatteryRange({ minPct, maxPct }: BatteryParams): string {
  if (minPct === maxPct) return `at ${minPct}%`;
  if (minPct === 0) return maxPct === 100 ? 'at any level' : `up to ${maxPct}%`;
  return maxPct === 100 ? `at least ${minPct}%` : `at ${minPct}–${maxPct}%`;
}

function formatTextFilter(textContains: string): string {
  return textContains && ` with “${textContains}”`;
}

export const ACTIVITY_PHRASES: PhraseBuilders<ActivityType> = {
  battery(params) {
    const range = formatBatteryRange(params);
    const brief = upperFirst(range);
    if (params.charging === 'any') {
      return { condition: `battery ${range}`, negatedCondition: `battery not ${range}`, brief };
    }
    const charging = params.charging === 'yes' ? CHARGING_PHRASES : negatePhrases(CHARGING_PHRASES);
    if (params.minPct === 0 && params.maxPct === 100) return charging;
    return {
      condition: `battery ${range}, ${charging.condition}`,
      negatedCondition: `battery not ${range}, or ${charging.negatedCondition}`,
      brief,
    };
  },

  call({ callState, phoneNumbers, durationSec }) {
    const callers = formatAlternatives(phoneNumbers);
    const origin = callers && ` from ${callers}`;
    if (callState === 'active') {
      return createPhrases(`in a call${callers && ` with ${callers}`}`, 'In a call');
    }
    if (callState === 'missed') {
      const condition = `within ${formatDuration(durationSec)} of a missed call${origin}`;
      return createPhrases(condition, 'Missed call');
    }
    return {
      condition: `a call${origin} is ringing`,
      negatedCondition: `no call${origin} is ringing`,
      brief: 'Ringing',
    };
  },

  sms({ phoneNumbers, textContains, durationSec }) {
    const senders = formatAlternatives(phoneNumbers);
    const message = `a message${senders && ` from ${senders}`}${formatTextFilter(textContains)}`;
    return createPhrases(
      `within ${formatDuration(durationSec)} of ${message}`,
      textContains || senders || 'Any message',
    );
  },

  notification({ appIds, textContains }, { apps }) {
    const names = appIds.length > 0 ? formatCatalogItems(appIds, apps, 'app') : 'any app';
    const notification = `notification from ${names}${formatTextFilter(textContains)}`;
    return {
      condition: `a ${notification} is showing`,
      negatedCondition: `no ${notification} is showing`,
      brief: textContains || upperFirst(names),
    };
  },

  application({ appIds }, { apps }) {
    const names = formatCatalogItems(appIds, apps, 'app');
    return createPhrases(`using ${names}`, upperFirst(names));
  },

  screen: ({ screenState }) =>
    ({ on: SCREEN_ON_PHRASES, off: negatePhrases(SCREEN_ON_PHRASES), unlocked: UNLOCKED_PHRASES })[
      screenState
    ],

  orientation({ positions }) {
    const names = formatAlternatives(positions.map((position) => POSITION_NAMES[position]));
    return {
      condition: `phone ${names}`,
      negatedCondition: `phone not ${names}`,
      brief: upperFirst(names),
      negatedBrief: `Not ${names}`,
    };
  },
};
