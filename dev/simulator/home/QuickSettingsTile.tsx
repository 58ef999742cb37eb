import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { findActiveProfile, type WidgetProps } from './widget';

export function QuickSettingsTile({ snapshot, onOpen }: WidgetProps): ReactElement {
  const { colors } = useTheme();
  const profile = findActiveProfile(snapshot);
  const tone = profile ? 'onAccent' : 'primary';
  return (
    <Touchable
      aria-label="Quick Settings tile"
      onPress={onOpen}
      style={[styles.tile, { backgroundColor: profile ? colors.accent : colors.border }]}
    >
      <Icon name={profile?.icon ?? 'options'} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone} numberOfLines={1}>
          {snapshot.title}
        </AppText>
        <AppText variant="secondary" tone={tone}>
          Switch profile
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: 200,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
