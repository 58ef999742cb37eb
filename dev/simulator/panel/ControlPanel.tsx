import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

import { HomeScreenTab } from '../home/HomeScreenTab';
import { SourcesTab } from '../sources/SourcesTab';
import { AccessTab } from './AccessTab';
import { ClockCard } from './ClockCard';
import { SettingsCard } from './SettingsCard';

const TWO_COLUMN_MIN_WIDTH = 720;

const TABS = {
  sources: { Tab: SourcesTab, hint: 'Change what the phone senses, and watch events react.' },
  home: { Tab: HomeScreenTab, hint: 'What Attune shows outside the app. Click to try it.' },
  access: { Tab: AccessTab, hint: 'See how Attune copes with an older or stricter phone.' },
};

const TAB_OPTIONS = [
  { value: 'sources', label: 'Sources' },
  { value: 'home', label: 'Home screen' },
  { value: 'access', label: 'Access' },
] as const;

export function ControlPanel(): ReactElement {
  const [tabName, setTabName] = useState<keyof typeof TABS>('sources');
  const [hasTwoColumns, setHasTwoColumns] = useState(true);
  const { Tab, hint } = TABS[tabName];

  const tabBar = (
    <>
      <SegmentedControl label="Panel" options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
      <AppText variant="secondary" tone="secondary" style={styles.hint}>
        {hint}
      </AppText>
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
        <ClockCard />
        <SettingsCard />
        {!hasTwoColumns && tabBar}
        {!hasTwoColumns && <Tab />}
      </ScrollView>
      {hasTwoColumns && (
        <View style={styles.column}>
          {tabBar}
          <ScrollView key={tabName} contentContainerStyle={styles.content}>
            <Tab />
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, flexBasis: 0, gap: spacing.gap },
  hint: { textAlign: 'center' },
  content: { gap: spacing.gap, paddingBottom: spacing.lg },
});
