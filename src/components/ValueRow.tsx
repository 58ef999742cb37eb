import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';

export type ValueRowProps = RowLabelProps & {
  value: string;
  valueTone?: Tone;
  valueLeading?: ReactNode;
  error?: string;
  onPress?: () => void;
  hasChevron?: boolean;
  trailing?: ReactNode;
};

export function ValueRow({
  label,
  description,
  descriptionTone,
  value,
  valueTone = 'secondary',
  valueLeading,
  error,
  onPress,
  hasChevron = onPress !== undefined,
  trailing,
  isDisabled = false,
}: ValueRowProps): ReactElement {
  const isEmphasized = valueTone === 'primary' || valueTone === 'accent';
  return (
    <View>
      <Row
        accessibilityLabel={[label, value, description].filter(Boolean).join(', ')}
        onPress={onPress}
        isDisabled={isDisabled}
        trailing={trailing}
      >
        <View style={styles.content}>
          <View style={styles.label}>
            <RowLabel
              label={label}
              description={description}
              descriptionTone={descriptionTone}
              isDisabled={isDisabled}
            />
          </View>
          <View style={styles.value}>
            {valueLeading}
            <AppText
              variant={isEmphasized ? 'bodyStrong' : 'body'}
              tone={valueTone}
              style={styles.valueText}
            >
              {value}
            </AppText>
          </View>
        </View>
        {hasChevron && !isDisabled && <Icon name="chevron-forward" size="sm" tone="secondary" />}
      </Row>
      {!!error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The value wraps below the label when it would leave the label less than its flex basis.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  label: { flexGrow: 1, flexBasis: '45%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, maxWidth: '100%' },
  valueText: { flexShrink: 1 },
  error: { paddingHorizontal: spacing.row, paddingBottom: spacing.md },
});
