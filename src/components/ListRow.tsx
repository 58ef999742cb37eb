import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ReflowRow } from './ReflowRow';
import { Row, type RowProps } from './Row';

type ListRowProps = RowProps & {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  leading?: ReactNode;
  /** Non-interactive content at the end of the pressable area. */
  accessory?: ReactNode;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  subtitleTone = 'secondary',
  leading,
  accessory,
  hasChevron = false,
  ...rowProps
}: ListRowProps): ReactElement {
  return (
    <Row {...rowProps}>
      <ReflowRow>
        {leading}
        <View style={styles.text}>
          <AppText variant="rowTitle" tone={rowProps.isDisabled ? 'secondary' : 'primary'}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" tone={subtitleTone}>
              {subtitle}
            </AppText>
          )}
        </View>
        {accessory}
      </ReflowRow>
      {hasChevron && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xxs },
});
