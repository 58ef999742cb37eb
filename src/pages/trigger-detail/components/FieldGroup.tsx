import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { CardSection } from '@/components/CardSection';
import { FieldError } from '@/components/FieldError';

type FieldGroupProps = { label: string; hint?: string; error?: string; children: ReactNode };

/** Gives controls without a visible label of their own a label, a hint and an error. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps): ReactElement {
  return (
    <CardSection>
      <AppText variant="secondary" tone="secondary">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {!!hint && !error && (
        <AppText variant="secondary" tone="secondary">
          {hint}
        </AppText>
      )}
    </CardSection>
  );
}
