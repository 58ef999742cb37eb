import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';

import { sizes, spacing, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { RowLabel } from './RowLabel';

type SliderRowProps = {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  valueTone?: Tone;
  onClear?: () => void;
  isDisabled?: boolean;
};

export function SliderRow({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  valueTone = 'accent',
  onClear,
  isDisabled,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = colors.text[isDisabled ? 'secondary' : valueTone];
  return (
    <View>
      <View style={[styles.header, onClear && styles.headerWithButton]}>
        <RowLabel label={label} isDisabled={isDisabled} />
        <AppText variant="bodyStrong" tone={valueTone} style={styles.value}>
          {valueText}
        </AppText>
        {onClear && <IconButton icon="close-circle" label={`Clear ${label}`} onPress={onClear} />}
      </View>
      <View style={styles.track}>
        <Slider
          aria-label={label}
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={isDisabled}
          onValueChange={onChange}
          minimumTrackTintColor={fillColor}
          maximumTrackTintColor={colors.border}
          thumbTintColor={fillColor}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.row,
  },
  headerWithButton: { paddingRight: 0 },
  value: { flexShrink: 0, maxWidth: '50%', marginLeft: spacing.md, textAlign: 'right' },
  track: { marginTop: -spacing.sm, paddingHorizontal: spacing.row },
  slider: { height: sizes.touchTarget },
});
