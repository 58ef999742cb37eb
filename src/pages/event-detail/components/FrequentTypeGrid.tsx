import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { TriggerType } from '@/domain/triggers/trigger';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';
import { type Palette, radii, spacing, useIsLargeText, useThemedStyles } from '@/theme';

const FREQUENT_TYPES: TriggerType[] = [
  'time',
  'location',
  'wifi',
  'bluetooth',
  'calendar',
  'battery',
];

/** One-tap shortcuts past the picker. */
export function FrequentTypeGrid({
  onChoose,
}: {
  onChoose: (type: TriggerType) => void;
}): ReactElement {
  const styles = useThemedStyles(createStyles);
  const widthStyle = useIsLargeText() ? styles.twoColumns : styles.threeColumns;
  return (
    <View style={styles.grid}>
      {FREQUENT_TYPES.map((type) => (
        <Touchable
          key={type}
          aria-label={TRIGGER_TYPE_TEXTS[type].label}
          onPress={() => onChoose(type)}
          style={[styles.tile, widthStyle]}
        >
          <Icon name={TRIGGER_TYPE_TEXTS[type].icon} size="lg" tone="accent" />
          <AppText variant="bodyStrong">{TRIGGER_TYPE_TEXTS[type].label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.gap,
    },
    twoColumns: { minWidth: '48.5%' },
    threeColumns: { minWidth: '31.5%' },
    tile: {
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.row,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.card,
      backgroundColor: colors.subtle,
    },
  });
