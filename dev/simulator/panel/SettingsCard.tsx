import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SETTING_DISPLAY_ORDER } from '@/text/setting-text';
import { spacing } from '@/theme';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { usePhone } from '../phone-context';
import { SettingTile } from './SettingTile';

export function SettingsCard(): ReactElement {
  const deviceValues = usePhoneState(usePhone(), 'deviceValues');
  return (
    <Card>
      <View>
        <AppText role="heading" variant="rowTitle">
          Phone settings
        </AppText>
        <AppText variant="secondary" tone="secondary">
          Changed ones are highlighted. Click one to set it by hand.
        </AppText>
      </View>
      <View role="group" aria-label="Phone settings" style={styles.grid}>
        {SETTING_DISPLAY_ORDER.map((key) => (
          <SettingTile key={key} settingKey={key} value={deviceValues[key]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
