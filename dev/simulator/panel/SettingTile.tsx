import union from 'lodash/union';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { SettingKey, SettingValue } from '@/domain/settings/setting-values';
import { formatSettingValue, getSettingLabel } from '@/text/setting-text';
import { radii, spacing, useTheme } from '@/theme';

import { SAMPLE_CATALOGS } from '../../sample-catalogs';
import { SAMPLE_DEVICE_VALUES } from '../../sample-phone';
import { Select } from '../components/Select';
import { usePhone } from '../phone-context';
import { SETTING_OPTIONS } from './setting-options';

const NAMED_ITEMS = [...SAMPLE_CATALOGS.sounds, ...SAMPLE_CATALOGS.apps, ...SAMPLE_CATALOGS.images];

type TileValue = SettingValue | undefined;

function formatValue(key: SettingKey, value: TileValue): string {
  if (value === undefined) return '–';
  return NAMED_ITEMS.find(({ id }) => id === value)?.name ?? formatSettingValue({ key, value });
}

type SettingTileProps = { settingKey: SettingKey; value: TileValue };

export function SettingTile({ settingKey: key, value }: SettingTileProps): ReactElement {
  const phone = usePhone();
  const { colors } = useTheme();
  const isChanged = value !== SAMPLE_DEVICE_VALUES[key];
  const values = union<TileValue>(SETTING_OPTIONS[key], [value]);

  function changeValue(value: TileValue): void {
    if (value !== undefined) void phone.setDeviceValue({ key, value });
  }

  return (
    <Select
      label={getSettingLabel(key)}
      options={values.map((value) => ({ value, label: formatValue(key, value) }))}
      value={value}
      onChange={changeValue}
      style={[styles.tile, { backgroundColor: isChanged ? colors.accent : colors.subtle }]}
    >
      <AppText variant="secondary" tone={isChanged ? 'onAccent' : 'secondary'} numberOfLines={1}>
        {getSettingLabel(key)}
      </AppText>
      <AppText variant="bodyStrong" tone={isChanged ? 'onAccent' : 'primary'} numberOfLines={1}>
        {formatValue(key, value)}
      </AppText>
    </Select>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
