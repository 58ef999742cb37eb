import uniq from 'lodash/uniq';

import type { SettingKey } from '@/domain/settings/setting-values';
import { formatCount } from '@/text/list-text';

import type { SettingsField } from './useSettingsField';

export const NO_CHANGE_TEXT = 'No change';

export type GroupSummary = {
  /** "2 changes", "1 from Work" or "No change". */
  text: string;
  hasOwnValues: boolean;
  /** Whether this phone would skip one of the group's values. */
  hasWarning: boolean;
};

function formatInheritedCount(sourceNames: string[]): string {
  if (sourceNames.length === 0) return NO_CHANGE_TEXT;
  const origin = uniq(sourceNames).length === 1 ? sourceNames[0] : 'source profiles';
  return `${sourceNames.length} from ${origin}`;
}

export function summarizeGroup(
  keys: readonly SettingKey[],
  { values, inheritedSettings, getProblem }: SettingsField,
): GroupSummary {
  const ownCount = keys.filter((key) => values[key] !== undefined).length;
  const sourceNames = keys.flatMap((key) => inheritedSettings[key]?.sourceName ?? []);
  const reasons = keys
    .filter((key) => values[key] !== undefined || inheritedSettings[key] !== undefined)
    .map((key) => getProblem(key)?.reason);
  return {
    text: ownCount > 0 ? formatCount(ownCount, 'change') : formatInheritedCount(sourceNames),
    hasOwnValues: ownCount > 0,
    hasWarning: reasons.includes('denied') || reasons.includes('unsupported'),
  };
}
