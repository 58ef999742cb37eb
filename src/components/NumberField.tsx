import { useState, type ReactElement } from 'react';

import { formatNumberText, parseNumberText } from './number-text';
import { TextField, type TextFieldProps } from './TextField';

/** Of Android's number keypads, only `numeric` has a minus sign. */
const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  signed: 'numeric',
} as const;

type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  /** NaN when the text is empty or not a number. */
  value: number;
  onChange: (value: number) => void;
  keypad?: keyof typeof KEYBOARD_TYPES;
};

export function NumberField({
  value,
  onChange,
  keypad = 'integer',
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [text, setText] = useState(formatNumberText(value));
  const [previousValue, setPreviousValue] = useState(value);

  // The typed text is replaced only when `value` changes to a number that the text does not express.
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, parseNumberText(text))) setText(formatNumberText(value));
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChange(parseNumberText(nextText));
  }

  return (
    <TextField
      {...fieldProps}
      keyboardType={KEYBOARD_TYPES[keypad]}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
