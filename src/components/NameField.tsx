import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

type NameFieldProps = Omit<TextFieldProps, 'label' | 'variant'> & { label?: string };

/**
 * Fills the remaining width of its row. In a wrapping row it keeps at least its flex basis.
 * A long name wraps, but the value never contains a line break.
 */
export function NameField({
  label = 'Name',
  onChangeText,
  ...fieldProps
}: NameFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        variant="heading"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => onChangeText?.(text.replaceAll('\n', ' '))}
        {...fieldProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' } });
