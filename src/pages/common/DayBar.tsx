import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProfileSpan } from '@/domain/forecast/forecast';
import { getDayFraction, listDrawnSpans, type TimelineDay } from '@/domain/forecast/timeline';
import { sizes } from '@/theme';

import { NowMarker } from './NowMarker';

type DayBarProps = {
  day: TimelineDay;
  height: number;
  /** Marks the present in this colour. */
  markerColor?: string;
  renderSpan: (span: ProfileSpan, widthFraction: number) => ReactElement;
};

/** Lays out a day's spans on a 24-hour axis. */
export function DayBar({ day, height, markerColor, renderSpan }: DayBarProps): ReactElement {
  return (
    <View style={{ height }}>
      {listDrawnSpans(day).map((span) => {
        const start = getDayFraction(span.startMs, day);
        // A span within a repeated daylight-saving hour can end before it starts on this axis.
        const width = Math.max(getDayFraction(span.endMs, day) - start, 0);
        return (
          <View
            key={span.startMs}
            style={[styles.slot, { left: `${start * 100}%`, width: `${width * 100}%` }]}
          >
            {renderSpan(span, width)}
          </View>
        );
      })}
      {markerColor !== undefined && <NowMarker day={day} color={markerColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: sizes.dayBar.minSpanWidth,
    paddingHorizontal: sizes.border,
  },
});
