import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme';

import { AppText } from './AppText';

export type RowLabelProps = {
  label: string;
  description?: string;
  descriptionTone?: Tone;
  isDisabled?: boolean;
};

export function RowLabel({
  label,
  description,
  descriptionTone = 'secondary',
  isDisabled,
}: RowLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <AppText tone={isDisabled ? 'secondary' : 'primary'}>{label}</AppText>
      {!!description && (
        <AppText variant="secondary" tone={descriptionTone}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
