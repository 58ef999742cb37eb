import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Touchable } from './Touchable';

export type RowProps = {
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** A control, rendered beside the pressable area so that controls never nest. */
  trailing?: ReactNode;
};

/** The padding, height and press handling that rows share. */
export function Row({
  onPress,
  onLongPress,
  isDisabled,
  accessibilityLabel,
  trailing,
  children,
}: RowProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          isDimmedWhenDisabled={false}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {children}
        </Touchable>
      ) : (
        <View aria-disabled={isDisabled} style={styles.content}>
          {children}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
});
