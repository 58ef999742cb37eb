import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { findLeadingEvent } from '@/domain/automation-status';
import type { AutomationEvent } from '@/domain/events/event';
import type { Profile } from '@/domain/profiles/profile';
import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';

import { reportEditResult } from './reportEditResult';

type ProfileActivation = {
  /** `untilMs` makes the activation a timed one. */
  activateProfile: (profile: Profile, untilMs?: number) => void;
  /** Names the `ignoreManual` event that outranks the choice, and offers to stop it. */
  overrideDialog: ReactElement | null;
};

type Override = { event: AutomationEvent; profile: Profile; untilMs?: number };

/** Calls `onFinished` as soon as an activation needs no further answer from the owner. */
export function useProfileActivation(onFinished?: () => void): ProfileActivation {
  const { engine, services } = useApp();
  const [override, setOverride] = useState<Override | null>(null);

  async function runActivation(profile: Profile, untilMs?: number): Promise<void> {
    const { events } = getState(engine.store).data;
    const activation = engine.activateProfile(profile.id, { source: 'manual', untilMs });
    // The command resolves after its device writes, so it is awaited only if an event can win.
    if (!events.some((event) => event.ignoreManual && event.state === 'running')) {
      return onFinished?.();
    }
    await activation;
    const event = findLeadingEvent(getState(engine.store).data);
    if (event && event.startProfileId !== profile.id) setOverride({ event, profile, untilMs });
    else onFinished?.();
  }

  function activateProfile(profile: Profile, untilMs?: number): void {
    services.haptics.playHaptic('activation');
    void runActivation(profile, untilMs);
  }

  async function stopEvent({ event, profile, untilMs }: Override): Promise<void> {
    setOverride(null);
    reportEditResult(await engine.setEventEnabled(event.id, false));
    // Ending the event can apply its end profile over the choice.
    await runActivation(profile, untilMs);
  }

  function keepEvent(): void {
    setOverride(null);
    onFinished?.();
  }

  const overrideDialog = override && (
    <ConfirmDialog
      isOpen
      title={`${override.event.name} is still running`}
      message={`This event ignores manual activation. Stop it to switch to ${override.profile.name} now; it stays stopped until you enable it again.`}
      confirmLabel={`Stop ${override.event.name}`}
      cancelLabel="Keep it running"
      onConfirm={() => void stopEvent(override)}
      onCancel={keepEvent}
    />
  );
  return { activateProfile, overrideDialog };
}
