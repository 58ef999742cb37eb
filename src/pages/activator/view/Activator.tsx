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

import { type ExitHandlers, useActivatorExit } from '../business/useActivatorExit';
import { ActivatorEmptyState } from '../components/ActivatorEmptyState';
import { ProfileGridSheet } from '../components/ProfileGridSheet';
import { TimeLimitControl } from '../components/TimeLimitControl';

export function Activator(exitHandlers: ExitHandlers): ReactElement {
  const { engine, services } = useApp();
  const { isOpen, dismiss, openEditor, finishExit } = useActivatorExit(exitHandlers);
  const [limit, setLimit] = useState<TimeLimit>({ type: 'none' });
  const allProfiles = useEngineState(({ data }) => data.profiles);
  const isResumable = useEngineState(({ data }) => canResumeEvents(data));
  const reason = useActiveReason();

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
        isOpen={isOpen}
        onClose={dismiss}
        onClosed={finishExit}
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
