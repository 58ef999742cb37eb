import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  warning: 'warning',
  info: 'information-circle',
  danger: 'alert-circle',
} as const;

type BannerProps = {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  actions?: readonly { label: string; onPress: () => void; accessibilityLabel?: string }[];
};

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  actions = [],
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.tint[tone] }]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.content}
      >
        <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
        <View style={styles.text}>
          {!!title && (
            <AppText variant="bodyStrong" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText tone={tone}>{message}</AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress, accessibilityLabel = label }) => (
          <Touchable
            key={label}
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={styles.action}
          >
            <AppText variant="bodyStrong" tone={tone}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The actions wrap below the message when they would leave it less than its flex basis.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.row,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.row,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
