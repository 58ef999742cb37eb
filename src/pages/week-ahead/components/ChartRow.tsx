import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ProfileSpan } from '@/domain/forecast/forecast';
import type { TimelineDay } from '@/domain/forecast/timeline';
import { DayBar } from '@/pages/common/DayBar';
import { formatDay, formatShortWeekday } from '@/text/time-text';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { createSpanView, type SpanView, type SpanViewContext } from '../business/span-view';
import { ChartSpan } from './ChartSpan';

type ChartRowProps = {
  day: TimelineDay;
  isSelected: boolean;
  labelWidth: number;
  context: SpanViewContext;
  onSelect: () => void;
  onOpenSpan: (view: SpanView) => void;
};

export function ChartRow(props: ChartRowProps): ReactElement {
  const { day, isSelected, labelWidth, context, onSelect, onOpenSpan } = props;
  const { colors } = useTheme();
  const isToday = day.startMs <= context.nowMs;
  const dayName = formatDay(day.startMs, context.nowMs, context.textContext.locale);

  function renderSpan(span: ProfileSpan, widthFraction: number): ReactElement {
    const view = createSpanView(span, day, context);
    return (
      <ChartSpan
        view={view}
        widthFraction={widthFraction}
        isConditional={span.condition !== undefined}
        onPress={() => {
          onSelect();
          onOpenSpan(view);
        }}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-label={dayName}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.label, { width: labelWidth }]}
      >
        <View style={[styles.pill, isSelected && { backgroundColor: colors.accent }]}>
          <AppText
            variant={isSelected ? 'bodyStrong' : 'body'}
            tone={isSelected ? 'onAccent' : 'secondary'}
          >
            {isToday ? dayName : formatShortWeekday(new Date(day.startMs).getDay())}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.bar}>
        <DayBar
          day={day}
          height={sizes.touchTarget}
          markerColor={isToday ? colors.text.primary : undefined}
          renderSpan={renderSpan}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.sm },
  label: { justifyContent: 'center', paddingRight: spacing.xs },
  pill: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.pill },
  bar: { flex: 1 },
});
