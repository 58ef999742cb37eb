import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { parseDuration, splitDuration } from './duration-fields';
import { FieldError } from './FieldError';
import type { Option } from './option';
import { TextField } from './TextField';

const UNITS = [
  { key: 'hours', label: 'Hours', unitSec: 3600 },
  { key: 'minutes', label: 'Minutes', unitSec: 60 },
  { key: 'seconds', label: 'Seconds', unitSec: 1 },
] as const;

/** `value`, `min`, `max` and the preset values are in seconds. */
export type DurationFormProps = {
  value: number;
  presets: readonly Option<number>[];
  onChange: (seconds: number) => void;
  min?: number;
  max: number;
  /** Shown when the typed duration is outside `min`..`max`. */
  rangeError: string;
};

export function DurationForm({
  value,
  presets,
  onChange,
  min = 0,
  max,
  rangeError,
}: DurationFormProps): ReactElement {
  const [fields, setFields] = useState(splitDuration(value));
  const [error, setError] = useState<string>();
  const totalSeconds = parseDuration(fields);

  function submitFields(): void {
    if (Number.isNaN(totalSeconds)) setError('Enter whole numbers');
    else if (totalSeconds < min || totalSeconds > max) setError(rangeError);
    else onChange(totalSeconds);
  }

  return (
    <>
      <ChipGroup label="Presets" options={presets} value={totalSeconds} onChange={onChange} />
      <View style={styles.fields}>
        {UNITS.filter(({ unitSec }) => unitSec <= max).map(({ key, label }) => (
          <View key={key} style={styles.field}>
            <TextField
              label={label}
              placeholder="0"
              keyboardType="number-pad"
              selectTextOnFocus
              value={fields[key]}
              onSubmitEditing={submitFields}
              onChangeText={(text) => {
                setFields({ ...fields, [key]: text });
                setError(undefined);
              }}
            />
          </View>
        ))}
      </View>
      <FieldError message={error} />
      <Button label="Set" onPress={submitFields} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.gap },
  field: { flex: 1 },
});
