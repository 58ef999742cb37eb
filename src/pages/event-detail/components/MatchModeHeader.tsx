import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { sizes, spacing } from '@/theme';

import type { EventControl } from '../business/useEventForm';

const MATCH_MODE_OPTIONS = [
  { value: 'all', label: 'All', accessibilityLabel: 'All triggers' },
  { value: 'any', label: 'Any', accessibilityLabel: 'Any trigger' },
] as const;

export function MatchModeHeader({ control }: { control: EventControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'matchMode' }).field;
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" tone="secondary" style={styles.heading}>
        {`When ${value} of these match`}
      </AppText>
      <View style={styles.control}>
        <SegmentedControl
          label="Triggers that must match"
          options={MATCH_MODE_OPTIONS}
          value={value}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  control: { minWidth: sizes.touchTarget * 3 },
  heading: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
});
