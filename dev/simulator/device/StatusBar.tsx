import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { RingerMode } from '@/domain/settings/profile-settings';
import { MINUTE_MS } from '@/domain/timestamps';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/text/time-text';
import { spacing } from '@/theme';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { usePhone } from '../phone-context';

const RINGER_ICONS: Record<RingerMode, IconName> = {
  ring: 'volume-high',
  vibrate: 'pulse',
  silent: 'volume-mute',
  dnd: 'remove-circle',
};

export function StatusBar(): ReactElement {
  const phone = usePhone();
  const nowMs = useNow(MINUTE_MS);
  const locale = usePhoneState(phone, 'locale');
  const { ringerMode, wifi, bluetooth, airplane } = usePhoneState(phone, 'deviceValues');
  const { battery } = usePhoneState(phone, 'readings');
  return (
    <View style={styles.bar}>
      <AppText variant="label" style={styles.time}>
        {formatTime(nowMs, locale)}
      </AppText>
      {ringerMode && <Icon name={RINGER_ICONS[ringerMode]} size="sm" />}
      {bluetooth && <Icon name="bluetooth" size="sm" />}
      {wifi && <Icon name="wifi" size="sm" />}
      {airplane && <Icon name="airplane" size="sm" />}
      <Icon name={battery?.isCharging ? 'battery-charging' : 'battery-half'} size="sm" />
      {battery && <AppText variant="caption">{battery.levelPct}%</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  time: { flex: 1 },
});
