import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { upsertItem } from '@/domain/collections';
import { createTrigger } from '@/domain/triggers/registry';
import type { Trigger, TriggerType } from '@/domain/triggers/trigger';
import { useAccess } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';
import { usePermissionPrompt } from '@/pages/common/usePermissionPrompt';

import type { EventControl } from './useEventForm';

type TriggerList = {
  triggers: Trigger[];
  /** The trigger whose form is open. A new one joins `triggers` when its form is confirmed. */
  openTrigger: Trigger | null;
  setOpenTrigger: (trigger: Trigger | null) => void;
  openNewTrigger: (type: TriggerType) => Promise<void>;
  putTrigger: (trigger: Trigger) => void;
  removeTrigger: (triggerId: string) => void;
  requestAccess: (type: TriggerType) => Promise<void>;
  permissionDialog: ReactElement;
};

export function useTriggerList(control: EventControl, eventId: string): TriggerList {
  const { createId } = useApp().services;
  const { getTriggerAccess } = useAccess();
  const { requestPermissions, permissionDialog } = usePermissionPrompt();
  const { value: triggers, onChange } = useController({ control, name: 'triggers' }).field;
  const [openTrigger, setOpenTrigger] = useState<Trigger | null>(null);

  function requestAccess(type: TriggerType): Promise<void> {
    return requestPermissions(getTriggerAccess(type).missingPermissions);
  }

  async function openNewTrigger(type: TriggerType): Promise<void> {
    await requestAccess(type);
    setOpenTrigger(createTrigger(type, createId(), eventId));
  }

  function putTrigger(trigger: Trigger): void {
    onChange(upsertItem(triggers, trigger));
  }

  function removeTrigger(triggerId: string): void {
    onChange(triggers.filter(({ id }) => id !== triggerId));
  }

  return {
    triggers,
    openTrigger,
    setOpenTrigger,
    openNewTrigger,
    putTrigger,
    removeTrigger,
    requestAccess,
    permissionDialog,
  };
}
