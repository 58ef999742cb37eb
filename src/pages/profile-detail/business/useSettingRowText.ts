import type { ValueRowProps } from '@/components/ValueRow';
import type { InheritedSetting } from '@/domain/profiles/inherited-settings';
import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';
import { useValueName } from '@/hooks/useValueName';
import { formatSettingValue, getSettingLabel } from '@/text/setting-text';

import { NO_CHANGE_TEXT } from './group-summary';

export type SettingRowText = {
  row: Pick<ValueRowProps, 'label' | 'value' | 'valueTone' | 'description' | 'descriptionTone'>;
  /** What holds without an own value: "No change" or "20% from Work". */
  unsetText: string;
};

export function useSettingRowText(
  key: SettingKey,
  value: SettingValue | undefined,
  inherited: InheritedSetting<SettingValue> | undefined,
): SettingRowText {
  const ownName = useValueName(key, value);
  const inheritedName = useValueName(key, inherited?.value);
  const unsetText = inherited
    ? `${formatSettingValue({ key, value: inherited.value }, inheritedName.name)} from ${inherited.sourceName}`
    : NO_CHANGE_TEXT;

  const isSet = value !== undefined;
  const { isMissing } = isSet ? ownName : inheritedName;
  return {
    unsetText,
    row: {
      label: getSettingLabel(key),
      value: isSet ? formatSettingValue({ key, value }, ownName.name) : unsetText,
      valueTone: isSet ? 'accent' : 'secondary',
      description: isMissing ? 'Not on this phone' : undefined,
      descriptionTone: 'warning',
    },
  };
}
