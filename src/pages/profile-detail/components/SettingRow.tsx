import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';
import { ClearableRow } from '@/pages/common/ClearableRow';
import { SKIP_REASON_LABELS } from '@/text/setting-text';

import { useSettingRowText } from '../business/useSettingRowText';
import type { SettingsField } from '../business/useSettingsField';
import type { SettingControl } from './controls/setting-control';
import { SETTING_CONTROLS } from './controls/setting-controls';
import { SettingProblemNote } from './SettingProblemNote';

type SettingRowProps<Key> = { settingKey: Key; field: SettingsField };

export function SettingRow<Key extends SettingKey>({
  settingKey,
  field,
}: SettingRowProps<Key>): ReactElement {
  const value = field.values[settingKey] as SettingValue<Key> | undefined;
  const inherited = field.inheritedSettings[settingKey];
  const { row, unsetText } = useSettingRowText(settingKey, value, inherited);
  const problem = field.getProblem(settingKey);

  if (problem?.reason === 'unsupported') {
    return (
      <ClearableRow
        {...row}
        isDisabled
        value={value === undefined && !inherited ? '' : row.value}
        valueTone="secondary"
        description={SKIP_REASON_LABELS.unsupported}
        descriptionTone={value === undefined ? 'secondary' : 'warning'}
        isSet={value !== undefined}
        onClear={() => field.setValue(settingKey, undefined)}
      />
    );
  }

  const Control: SettingControl<SettingValue<Key>> = SETTING_CONTROLS[settingKey];
  return (
    <View>
      <Control
        settingKey={settingKey}
        row={row}
        unsetText={unsetText}
        value={value}
        inheritedValue={inherited?.value}
        onChange={(newValue) => field.setValue(settingKey, newValue)}
      />
      {problem && (
        <SettingProblemNote
          label={row.label}
          problem={problem}
          onGrant={(ids) => void field.requestPermissions(ids)}
        />
      )}
    </View>
  );
}
