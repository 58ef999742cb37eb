import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useEngineState } from '@/hooks/useEngineState';
import { spacing } from '@/theme';

const CONTENTS = {
  profiles: {
    icon: 'options-outline',
    pickTitle: 'Pick a profile',
    pickDescription: 'Choose one from the list to see and change its settings.',
    createTitle: 'Your profile opens here',
  },
  events: {
    icon: 'flash-outline',
    pickTitle: 'Pick an event',
    pickDescription: 'Choose one from the list to see and change its triggers.',
    createTitle: 'Your event opens here',
  },
} as const;

export function EmptyDetailPane(): ReactElement {
  const view = useEngineState(({ data }) => data.appSettings.editorView);
  const hasItems = useEngineState(({ data }) => data[view].length > 0);
  const content = CONTENTS[view];
  return (
    <View style={styles.pane}>
      <EmptyState
        icon={content.icon}
        title={hasItems ? content.pickTitle : content.createTitle}
        description={
          hasItems ? content.pickDescription : 'Create one, or pick a template, to get started.'
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
