import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme';

import { AppText } from './AppText';

export type RowLabelProps = { label: string; description?: string; descriptionTone?: Tone };

export function RowLabel({
  label,
  description,
  descriptionTone = 'secondary',
}: RowLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <AppText>{label}</AppText>
      {!!description && (
        <AppText variant="secondary" tone={descriptionTone}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
