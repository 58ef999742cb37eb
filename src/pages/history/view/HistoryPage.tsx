import type { ReactElement } from 'react';
import { SectionList, type SectionListRenderItemInfo, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useScreenContentStyle } from '@/components/useScreenContentStyle';
import { groupHistoryByDay, type HistoryItem } from '@/domain/explanation/history';
import { useEngineState } from '@/hooks/useEngineState';
import { useLocale } from '@/hooks/useLocale';
import { useTodayMs } from '@/hooks/useTodayMs';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { formatDay } from '@/text/time-text';
import { spacing } from '@/theme';

import { LogEntryRow } from '../components/LogEntryRow';
import { NoticeBanner } from '../components/NoticeBanner';

const INITIAL_ROW_COUNT = 20;
/** In screen heights. The default of 21 mounts about 250 rows. */
const RENDER_WINDOW_SIZE = 5;

function renderItem({
  item,
  index,
  section,
}: SectionListRenderItemInfo<HistoryItem, unknown>): ReactElement {
  if (item.type === 'notice') return <NoticeBanner notice={item.notice} />;
  return (
    <LogEntryRow
      entry={item.entry}
      isFirst={section.data[index - 1]?.type !== 'entry'}
      isLast={section.data[index + 1]?.type !== 'entry'}
    />
  );
}

export function HistoryPage(): ReactElement {
  const closeScreen = useCloseScreen();
  const contentStyle = useScreenContentStyle();
  const locale = useLocale();
  const todayMs = useTodayMs();
  const log = useEngineState(({ data }) => data.log);
  const notices = useEngineState(({ data }) => data.notices);
  const sections = groupHistoryByDay(log, notices).map(({ dayMs, items }) => ({
    key: String(dayMs),
    title: formatDay(dayMs, todayMs, locale),
    data: items,
  }));

  return (
    <Screen title="History" onBack={closeScreen} isScrollable={false}>
      <SectionList<HistoryItem, { title: string }>
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        // Makes the list focusable for keyboard scrolling, since its rows hold no controls.
        tabIndex={0}
        contentContainerStyle={[contentStyle, styles.content]}
        ListEmptyComponent={
          <EmptyState
            icon="time"
            title="Nothing has happened yet"
            description="Every switch of profile, by you or by an event, shows here with its reason."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 }, sectionFooter: { height: spacing.gap } });
