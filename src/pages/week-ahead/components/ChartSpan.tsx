import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing, useTheme } from '@/theme';

import type { SpanView } from '../business/span-view';

/** Three hours leave room for the icon on a 320 dp screen. */
const MIN_ICON_FRACTION = 3 / 24;

type ChartSpanProps = {
  view: SpanView;
  widthFraction: number;
  /** Draws the span as an outline. */
  isConditional: boolean;
  onPress: () => void;
};

export function ChartSpan({
  view: { profile, accessibilityLabel },
  widthFraction,
  isConditional,
  onPress,
}: ChartSpanProps): ReactElement {
  const { colors } = useTheme();
  const color = profile?.color ?? colors.subtle;
  const fillStyle = isConditional
    ? [styles.outline, { borderColor: color, backgroundColor: `${color}40` }]
    : { backgroundColor: color };
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={[styles.span, fillStyle]}>
        {profile && widthFraction >= MIN_ICON_FRACTION && (
          <Icon
            name={profile.icon}
            size="xs"
            color={isConditional ? colors.text.primary : colors.glyph}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingVertical: spacing.sm },
  span: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.xs },
  outline: { borderWidth: sizes.borderStrong },
});
