import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

type LauncherIconProps = {
  label: string;
  accessibilityLabel: string;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function LauncherIcon({
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
  children,
}: LauncherIconProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.icon}
    >
      {children}
      <AppText variant="secondary" tone="onHero" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ icon: { width: '25%', alignItems: 'center', gap: spacing.xs } });
