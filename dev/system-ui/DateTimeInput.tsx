import type { ReactElement } from 'react';

import { radii, sizes, spacing, typography, useTheme } from '@/theme';

type DateTimeInputProps = {
  type: 'time' | 'datetime-local';
  label: string;
  /** Empty while the input is incomplete. */
  value: string;
  onChange: (value: string) => void;
};

export function DateTimeInput({ type, label, value, onChange }: DateTimeInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <input
      type={type}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flexGrow: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        padding: `0 ${spacing.row}px`,
        border: 'none',
        borderRadius: radii.control,
        background: colors.subtle,
        color: colors.text.primary,
        colorScheme: scheme,
        fontFamily: 'inherit',
        fontSize: typography.input.fontSize,
      }}
    />
  );
}
