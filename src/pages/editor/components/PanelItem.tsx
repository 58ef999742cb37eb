import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { type Palette, radii, sizes, spacing, useThemedStyles } from '@/theme';

type PanelItemProps = {
  role: 'radio' | 'link';
  icon: IconName;
  label: string;
  count?: number;
  isSelected?: boolean;
  onPress: () => void;
};

export function PanelItem({
  role,
  icon,
  label,
  count,
  isSelected,
  onPress,
}: PanelItemProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const tone = isSelected ? 'accent' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="bodyStrong" tone={tone}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.row,
      borderRadius: radii.control,
    },
    selected: { backgroundColor: colors.tint.accent },
    label: { flex: 1 },
  });
