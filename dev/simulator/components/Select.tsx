import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle, type StyleProp } from 'react-native';

import type { Option } from '@/components/option';
import { useTheme } from '@/theme';

export type SelectProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
  /** The control's appearance; the browser's select element lies over it, transparent. */
  children: ReactNode;
};

export function Select<Value>({
  label,
  options,
  value,
  onChange,
  style,
  children,
}: SelectProps<Value>): ReactElement {
  const { scheme } = useTheme();
  return (
    <View style={style}>
      {children}
      <select
        className="overlay-select"
        aria-label={label}
        value={options.findIndex((option) => option.value === value)}
        onChange={(event) => {
          const option = options[Number(event.target.value)];
          if (option) onChange(option.value);
        }}
        style={{ colorScheme: scheme }}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </View>
  );
}
