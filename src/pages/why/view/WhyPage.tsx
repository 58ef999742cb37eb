import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useEngineState } from '@/hooks/useEngineState';
import { ActiveProfileCard } from '@/pages/common/ActiveProfileCard';
import { ShizukuSheet } from '@/pages/common/ShizukuSheet';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

import { useSettingGroups } from '../business/useSettingGroups';
import { SettingGroupCard } from '../components/SettingGroupCard';
import { SkippedSettingBanner } from '../components/SkippedSettingBanner';

export function WhyPage(): ReactElement {
  const closeScreen = useCloseScreen();
  const groups = useSettingGroups();
  const skippedSettings = useEngineState(({ data }) => data.runtime.skippedSettings);
  const [isShizukuOpen, setIsShizukuOpen] = useState(false);

  return (
    <Screen title="Why" subtitle="What set your phone this way" onBack={closeScreen}>
      <ActiveProfileCard opensWhy={false} />

      {skippedSettings.length > 0 && <SectionLabel>Could not be applied</SectionLabel>}
      {skippedSettings.map((skipped) => (
        <SkippedSettingBanner
          key={skipped.key}
          skipped={skipped}
          onSetUpShizuku={() => setIsShizukuOpen(true)}
        />
      ))}

      {groups && <SectionLabel>Settings in force</SectionLabel>}
      {groups?.map((group) => (
        <SettingGroupCard key={group.id} group={group} />
      ))}
      {groups?.length === 0 && (
        <CardList>
          <ListRow
            title="None from Attune"
            subtitle="When a profile changes a setting, it is listed here with the reason."
          />
        </CardList>
      )}

      {groups && <SectionLabel>Before and after</SectionLabel>}
      {groups && (
        <CardList>
          <ListRow
            title="History"
            subtitle="Every change so far, and its cause"
            leading={<IconTile icon="time" />}
            hasChevron
            onPress={() => router.push('/history')}
          />
          <ListRow
            title="Week ahead"
            subtitle="What your events will do next"
            leading={<IconTile icon="calendar" />}
            hasChevron
            onPress={() => router.push('/week-ahead')}
          />
        </CardList>
      )}
      <ShizukuSheet isOpen={isShizukuOpen} onClose={() => setIsShizukuOpen(false)} />
    </Screen>
  );
}
