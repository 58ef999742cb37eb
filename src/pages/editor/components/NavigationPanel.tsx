import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Divider } from '@/components/Divider';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ToggleRow } from '@/components/ToggleRow';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { reportEditResult } from '@/pages/common/reportEditResult';
import { type Palette, radii, spacing, useThemedStyles } from '@/theme';

import { useIsPanelVisible } from '../business/useIsPanelVisible';
import { usePreference } from '../business/usePreference';
import { EventListOptions } from './EventListOptions';
import { PanelHeader } from './PanelHeader';
import { PanelLinks } from './PanelLinks';
import { ProfileListOptions } from './ProfileListOptions';

const VIEW_OPTIONS = [
  { value: 'profiles', label: 'Profiles' },
  { value: 'events', label: 'Events' },
] as const;

/** Renders nothing while off screen, so that its counts cost nothing and cannot take focus. */
export function NavigationPanel({ onClose }: { onClose: () => void }): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { engine } = useApp();
  const isVisible = useIsPanelVisible();
  const [view, setView] = usePreference('editorView');
  const eventsEnabled = useEngineState(({ data }) => data.appSettings.eventsEnabled);
  if (!isVisible) return null;

  const ListOptions = view === 'profiles' ? ProfileListOptions : EventListOptions;
  return (
    <SafeAreaView
      role="navigation"
      aria-label="Navigation panel"
      edges={['top', 'left', 'bottom']}
      style={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <PanelHeader onClose={onClose} />
        <SegmentedControl label="List" options={VIEW_OPTIONS} value={view} onChange={setView} />
        <ListOptions onChosen={onClose} />
        <Divider />
        <PanelLinks onChosen={onClose} />
        <View style={styles.globalSwitch}>
          <ToggleRow
            label="Events enabled"
            value={eventsEnabled}
            onChange={(isOn) => void engine.setEventsEnabled(isOn).then(reportEditResult)}
          />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: { flex: 1 },
    content: { gap: spacing.sm, padding: spacing.row },
    globalSwitch: { borderRadius: radii.control, backgroundColor: colors.subtle },
  });
