import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useLocale } from '@/hooks/useLocale';
import { sizes, spacing } from '@/theme';

type TimelineRowProps = {
  time: string;
  icon: ReactElement;
  title: string;
  subtitle?: string;
  onPress?: () => void;
};

/** A row with a time column. At large font scales the text wraps below the time and the icon. */
export function TimelineRow(props: TimelineRowProps): ReactElement {
  const { time, icon, title, subtitle, onPress } = props;
  const { fontScale } = useWindowDimensions();
  const timeWidth = sizes.timeColumn[useLocale().uses24HourClock ? 'hours24' : 'hours12'];
  return (
    <Row onPress={onPress}>
      <View style={styles.columns}>
        <AppText variant="bodyStrong" style={{ minWidth: timeWidth * fontScale }}>
          {time}
        </AppText>
        {icon}
        <View style={[styles.text, { flexBasis: sizes.timelineTextMinWidth * fontScale }]}>
          <AppText variant="rowTitle">{title}</AppText>
          {!!subtitle && (
            <AppText variant="secondary" tone="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xxs },
});
