import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme, type Tint } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = { label: string; tone?: Tint; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const textTone = tone === 'neutral' ? 'secondary' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: colors.tint[tone] }]}>
      {icon && <Icon name={icon} size="xs" tone={textTone} />}
      <AppText variant="caption" tone={textTone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.badge,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
