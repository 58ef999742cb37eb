import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

import { HomeScreenTab } from '../home/HomeScreenTab';
import { SourcesTab } from '../sources/SourcesTab';
import { AccessTab } from './AccessTab';
import { ClockCard } from './ClockCard';
import { SettingsCard } from './SettingsCard';

const TWO_COLUMN_MIN_WIDTH = 720;

const TABS = { sources: SourcesTab, home: HomeScreenTab, access: AccessTab };

const TAB_OPTIONS = [
  { value: 'sources', label: 'Sources' },
  { value: 'home', label: 'Home screen' },
  { value: 'access', label: 'Access' },
] as const;

export function ControlPanel(): ReactElement {
  const [tabName, setTabName] = useState<keyof typeof TABS>('sources');
  const [hasTwoColumns, setHasTwoColumns] = useState(true);
  const Tab = TABS[tabName];

  const phoneState = (
    <>
      <ClockCard />
      <SettingsCard />
    </>
  );
  const tabs = (
    <>
      <SegmentedControl label="Panel" options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
      <Tab />
    </>
  );

  return (
    <View
      role="region"
      aria-label="Controls"
      style={styles.columns}
      onLayout={({ nativeEvent }) =>
        setHasTwoColumns(nativeEvent.layout.width >= TWO_COLUMN_MIN_WIDTH)
      }
    >
      <ScrollView style={styles.column} contentContainerStyle={styles.content}>
        {phoneState}
        {!hasTwoColumns && tabs}
      </ScrollView>
      {hasTwoColumns && (
        <ScrollView style={styles.column} contentContainerStyle={styles.content}>
          {tabs}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, flexBasis: 0 },
  content: { gap: spacing.gap, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
