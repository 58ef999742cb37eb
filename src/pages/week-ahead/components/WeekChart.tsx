import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { TimelineDay } from '@/domain/forecast/timeline';
import { formatAxisHour } from '@/text/forecast-text';
import { sizes, spacing } from '@/theme';

import type { SpanView, SpanViewContext } from '../business/span-view';
import { ChartRow } from './ChartRow';

const AXIS_HOURS = [0, 6, 12, 18, 24];

type WeekChartProps = {
  days: TimelineDay[];
  selectedIndex: number;
  context: SpanViewContext;
  onSelectDay: (dayIndex: number) => void;
  onOpenSpan: (view: SpanView) => void;
};

export function WeekChart(props: WeekChartProps): ReactElement {
  const { days, selectedIndex, context, onSelectDay, onOpenSpan } = props;
  const { locale } = context.textContext;
  const labelWidth = sizes.dayBar.labelWidth * useWindowDimensions().fontScale;

  return (
    <Card style={styles.card}>
      {days.map((day, dayIndex) => (
        <ChartRow
          key={day.startMs}
          day={day}
          isSelected={dayIndex === selectedIndex}
          labelWidth={labelWidth}
          context={context}
          onSelect={() => onSelectDay(dayIndex)}
          onOpenSpan={onOpenSpan}
        />
      ))}
      <View aria-hidden style={[styles.axis, { marginLeft: labelWidth }]}>
        {AXIS_HOURS.map((hour) => (
          <AppText key={hour} variant="secondary" tone="secondary" maxFontSizeMultiplier={1}>
            {formatAxisHour(hour, locale)}
          </AppText>
        ))}
      </View>
      {days.some(({ spans }) => spans.some(({ condition }) => condition)) && (
        <AppText variant="secondary" tone="secondary" style={styles.legend}>
          Outlined times depend on something that can change, such as Wi-Fi.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  legend: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
