import type { ReactElement } from 'react';

import { CardSection } from '@/components/CardSection';
import { TextField } from '@/components/TextField';

type TextFilterFieldProps = {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  error?: string;
};

export function TextFilterField(fieldProps: TextFilterFieldProps): ReactElement {
  return (
    <CardSection>
      <TextField
        {...fieldProps}
        hint="Optional. Capitals do not matter."
        autoCapitalize="none"
        returnKeyType="done"
      />
    </CardSection>
  );
}
