import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ProfileFan } from '@/components/ProfileFan';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';

export function ActivatorEmptyState({ onOpenEditor }: { onOpenEditor: () => void }): ReactElement {
  const { engine } = useApp();
  const hasProfiles = useEngineState(({ data }) => data.profiles.length > 0);

  function openProfileList(): void {
    void engine.updatePreferences({ editorView: 'profiles', profileFilter: 'all' });
    onOpenEditor();
  }

  return (
    <EmptyState
      illustration={<ProfileFan />}
      title="Nothing to switch to"
      description={
        hasProfiles
          ? 'Open a profile in the Editor and turn on “Show in Activator”.'
          : 'Create a profile in the Editor, and it appears here.'
      }
      action={{ label: 'Open Editor', onPress: openProfileList }}
    />
  );
}
