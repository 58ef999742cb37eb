import type { ExplainedSetting } from '@/domain/explanation/explain-settings';
import type { SettingClaim, SettingOrigin } from '@/domain/explanation/setting-claims';

import { formatNames } from './list-text';
import { formatSettingValue } from './setting-text';

const MAX_OUTRANKED_COUNT = 2;

/** The heading of the settings that come from `origin`. */
export function formatOrigin(origin: SettingOrigin): { title: string; subtitle: string } {
  const title = origin.profile?.name ?? 'An earlier profile';
  switch (origin.kind) {
    case 'event': {
      const { name, state, priority } = origin.event;
      if (state === 'running')
        return { title, subtitle: `${name} is running · Priority ${priority}` };
      return { title, subtitle: state === 'paused' ? `${name} is paused` : `Left on by ${name}` };
    }
    case 'timed':
      return { title, subtitle: 'Your choice, on a timer' };
    case 'manual':
      return { title, subtitle: 'Your choice' };
    case 'leftover':
      return { title, subtitle: 'Was on earlier, and no profile changed this since' };
    case 'applied':
      return { title, subtitle: 'Stays until something changes it' };
  }
}

function formatClaim({ origin, ...write }: SettingClaim): string {
  const eventName = origin.kind === 'event' ? ` (${origin.event.name})` : '';
  return `${formatSettingValue(write)} from ${origin.profile?.name ?? 'an earlier profile'}${eventName}`;
}

/** "Outranks Vibrate from Work (Office hours)", or that the device now has another value. */
export function formatSettingNote({
  key,
  outrankedClaims,
  deviceValue,
}: ExplainedSetting): string | undefined {
  if (deviceValue !== undefined) {
    return `The phone now has ${formatSettingValue({ key, value: deviceValue })}`;
  }
  if (outrankedClaims.length === 0) return undefined;
  return `Outranks ${formatNames(outrankedClaims.map(formatClaim), 'and', MAX_OUTRANKED_COUNT)}`;
}
