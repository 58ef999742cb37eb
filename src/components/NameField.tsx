import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

type NameFieldProps = Omit<TextFieldProps, 'label' | 'variant'> & { label?: string };

/** Fills the remaining width of its row. */
export function NameField({ label = 'Name', ...fieldProps }: NameFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField label={label} variant="heading" returnKeyType="done" {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
