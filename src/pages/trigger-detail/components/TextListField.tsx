import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';

import type { TextList } from '../business/useTextList';
import { RemovableChips } from './RemovableChips';

type TextListFieldProps = {
  list: TextList;
  label: string;
  /** Shown while the list is empty. */
  emptyHint: string;
  formatLabel?: (value: string) => string;
  inputMode?: 'tel' | 'text';
  error?: string;
};

export function TextListField({
  list,
  label,
  emptyHint,
  formatLabel,
  inputMode,
  error,
}: TextListFieldProps): ReactElement {
  const hasText = list.text.trim() !== '';
  return (
    <>
      <TextField
        label={label}
        value={list.text}
        onChangeText={list.changeText}
        onSubmitEditing={list.addText}
        inputMode={inputMode}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        error={list.textError ?? error}
        hint={list.addedValues.length === 0 && !hasText ? emptyHint : undefined}
      />
      <RemovableChips
        values={list.addedValues}
        formatLabel={formatLabel}
        onRemove={list.removeValue}
      />
      {hasText && (
        <Button
          label="Add to the list"
          icon="add"
          variant="text"
          size="compact"
          onPress={list.addText}
        />
      )}
    </>
  );
}
