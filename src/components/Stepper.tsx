import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles, type Palette } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ReflowRow } from './ReflowRow';
import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';

type StepperProps = Omit<RowLabelProps, 'isDisabled'> & {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  valueText?: string;
};

export function Stepper({
  value,
  min,
  max,
  onChange,
  valueText,
  ...labelProps
}: StepperProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Row>
      <ReflowRow>
        <RowLabel {...labelProps} />
        <View style={styles.control}>
          <IconButton
            icon="remove"
            label={`Decrease ${labelProps.label}`}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <AppText aria-live="polite" variant="rowTitle" style={styles.value}>
            {valueText ?? value}
          </AppText>
          <IconButton
            icon="add"
            label={`Increase ${labelProps.label}`}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </ReflowRow>
    </Row>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.subtle,
    },
    value: { minWidth: spacing.xl, textAlign: 'center' },
  });
