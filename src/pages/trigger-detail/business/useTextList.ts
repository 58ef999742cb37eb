import union from 'lodash/union';
import without from 'lodash/without';
import { useState } from 'react';
import type * as z from 'zod';

export type TextList = {
  addedValues: string[];
  text: string;
  textError: string | undefined;
  changeText: (text: string) => void;
  addText: () => void;
  addValue: (value: string) => void;
  removeValue: (value: string) => void;
};

/** Reports the typed text as the list's last value, so that submitting the form never drops it. */
export function useTextList(
  initialValues: string[],
  itemSchema: z.ZodType<string>,
  onChange: (values: string[]) => void,
): TextList {
  const [addedValues, setAddedValues] = useState(initialValues);
  const [text, setText] = useState('');
  const [textError, setTextError] = useState<string>();

  function updateList(nextValues: string[], nextText: string): void {
    setAddedValues(nextValues);
    setText(nextText);
    setTextError(undefined);
    onChange(nextText.trim() ? union(nextValues, [nextText.trim()]) : nextValues);
  }

  function addText(): void {
    const { data, error } = itemSchema.safeParse(text.trim());
    if (error) setTextError(error.issues[0]?.message);
    else updateList(union(addedValues, [data]), '');
  }

  return {
    addedValues,
    text,
    textError,
    changeText: (nextText) => updateList(addedValues, nextText),
    addText,
    addValue: (value) => updateList(union(addedValues, [value]), text),
    removeValue: (value) => updateList(without(addedValues, value), text),
  };
}
