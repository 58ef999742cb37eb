import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { SectionLabel } from '@/components/SectionLabel';
import type { TimelineDay } from '@/domain/forecast/timeline';
import { usePagedItems } from '@/hooks/usePagedItems';
import { ProfileTile } from '@/pages/common/ProfileTile';
import { TimelineRow } from '@/pages/common/TimelineRow';
import { formatDay, formatTime } from '@/text/time-text';

import { createSpanView, type SpanView, type SpanViewContext } from '../business/span-view';
import { ShowMoreButton } from './ShowMoreButton';

const PAGE_SIZE = 20;

type DayChangesProps = {
  day: TimelineDay;
  context: SpanViewContext;
  onOpenSpan: (view: SpanView) => void;
};

/** The day's spans that have not ended yet. */
export function DayChanges({ day, context, onOpenSpan }: DayChangesProps): ReactElement {
  const { nowMs } = context;
  const { locale } = context.textContext;
  const spans = day.spans.filter(({ endMs }) => endMs > nowMs);
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(spans, PAGE_SIZE);

  return (
    <>
      <SectionLabel>{formatDay(day.startMs, nowMs, locale)}</SectionLabel>
      <CardList>
        {visibleItems.map((span) => {
          const view = createSpanView(span, day, context);
          const startMs = Math.max(span.startMs, day.startMs);
          return (
            <TimelineRow
              key={startMs}
              title={view.title}
              subtitle={view.reason}
              time={startMs <= nowMs ? 'Now' : formatTime(startMs, locale)}
              icon={<ProfileTile profile={view.profile} />}
              onPress={() => onOpenSpan(view)}
            />
          );
        })}
      </CardList>
      <ShowMoreButton hiddenCount={hiddenCount} onPress={showNextPage} />
    </>
  );
}
