import type { ReactElement } from 'react';

import type { SettingKey } from '@/domain/settings/setting-values';

import type { SettingRowText } from '../../business/useSettingRowText';

export type SettingControlProps<Value> = SettingRowText & {
  settingKey: SettingKey;
  /** The profile's own value; undefined means "No change". */
  value: Value | undefined;
  inheritedValue: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export type SettingControl<Value> = (props: SettingControlProps<Value>) => ReactElement;
