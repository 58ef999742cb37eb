import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { canResumeEvents } from '@/domain/automation-status';
import { filterProfiles } from '@/domain/editor-lists';
import { getLimitEndMs, type TimeLimit } from '@/domain/time-limit';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { useActiveReason } from '@/pages/common/useActiveReason';
import { useProfileActivation } from '@/pages/common/useProfileActivation';

import { ActivatorEmptyState } from '../components/ActivatorEmptyState';
import { ProfileGridSheet } from '../components/ProfileGridSheet';
import { TimeLimitControl } from '../components/TimeLimitControl';

/** One of the two is called, once, after the sheet's closing animation. */
type ActivatorProps = { onDismiss: () => void; onOpenEditor: () => void };

export function Activator({ onDismiss, onOpenEditor }: ActivatorProps): ReactElement {
  const { engine, services } = useApp();
  const [exit, setExit] = useState<'dismiss' | 'editor' | null>(null);
  const [limit, setLimit] = useState<TimeLimit>({ type: 'none' });
  const allProfiles = useEngineState(({ data }) => data.profiles);
  const isResumable = useEngineState(({ data }) => canResumeEvents(data));
  const reason = useActiveReason();

  const dismiss = (): void => setExit('dismiss');
  const openEditor = (): void => setExit('editor');
  const { activateProfile, overrideDialog } = useProfileActivation(dismiss);
  const profiles = filterProfiles(allProfiles, 'activator');
  const hasTiles = profiles.length > 0;

  function resumeEvents(): void {
    services.haptics.playHaptic('activation');
    void engine.resumeEvents();
    dismiss();
  }

  const footer = (
    <>
      {hasTiles ? (
        <TimeLimitControl limit={limit} onChange={setLimit} />
      ) : (
        <ActivatorEmptyState onOpenEditor={openEditor} />
      )}
      {isResumable && (
        <Button label="Resume events" icon="play" variant="secondary" onPress={resumeEvents} />
      )}
    </>
  );

  return (
    <>
      <ProfileGridSheet
        isOpen={exit === null}
        onClose={dismiss}
        onClosed={exit === 'editor' ? onOpenEditor : onDismiss}
        title="Switch profile"
        subtitle={limit.type === 'none' ? reason : 'Now pick the profile to use for that time'}
        headerAction={
          hasTiles && (
            <IconButton
              icon="create-outline"
              label="Open Editor"
              variant="outlined"
              onPress={openEditor}
            />
          )
        }
        profiles={profiles}
        onPick={(profile) =>
          activateProfile(profile, getLimitEndMs(limit, services.clock.getNowMs()))
        }
        footer={footer}
      />
      {overrideDialog}
    </>
  );
}
