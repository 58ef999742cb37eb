import * as z from 'zod';

import type { AppData, Setup } from '@/domain/app-data';
import { applyBackup } from '@/domain/backup/apply-backup';
import { keepIfEqual } from '@/domain/collections';
import type { EditContext } from '@/domain/edit-context';
import { eventDraftSchema } from '@/domain/events/event';
import * as eventEdits from '@/domain/events/event-edits';
import { profileDraftSchema } from '@/domain/profiles/profile';
import * as profileEdits from '@/domain/profiles/profile-edits';
import { findSetupProblem } from '@/domain/setup-validation';
import { findSizeProblem } from '@/storage/collections';

import { writeDailyBackup, writeImportBackup } from './automatic-backups';
import type { AutomationRunner, EngineParts } from './automation-runner';
import { runPortCall } from './call-port';
import type { EditCommands, EditResult } from './engine-types';
import { getState } from './store';
import type { Enqueue } from './task-queues';

type SetupEdit = (setup: Setup, context: EditContext) => Setup;

const profileWithEventSchema = z.object({ profile: profileDraftSchema, event: eventDraftSchema });

export function createEditCommands(
  { services, store, persistence, enqueueOutput }: EngineParts,
  runner: AutomationRunner,
  enqueueCommand: Enqueue,
): EditCommands {
  const { backupDirectory, clock, createId } = services;

  const getEditResult = (): EditResult => ({
    status: persistence.isStored() ? 'saved' : 'notStored',
  });

  function findProblem(data: AppData, editedData: AppData): string | null {
    return findSetupProblem(editedData) ?? findSizeProblem(data, editedData);
  }

  async function commitSetup(data: AppData, editedData: AppData): Promise<void> {
    await runner.runCommand({ type: 'edit', editedData });
    if (persistence.isUnread()) return;
    const nowMs = clock.getNowMs();
    void enqueueOutput(() =>
      runPortCall('writeDailyBackup', () =>
        writeDailyBackup(backupDirectory, data, editedData, nowMs),
      ),
    );
  }

  function editSetup(edit: SetupEdit): Promise<EditResult> {
    return enqueueCommand(async () => {
      const { data } = getState(store);
      const editedData = { ...data, ...edit(data, { nowMs: clock.getNowMs(), createId }) };
      const message = findProblem(data, editedData);
      if (message) return { status: 'rejected', message };
      await commitSetup(data, editedData);
      return getEditResult();
    });
  }

  async function saveDraft<Draft>(
    schema: z.ZodType<Draft>,
    draft: Draft,
    save: (setup: Setup, draft: Draft, context: EditContext) => Setup,
  ): Promise<EditResult> {
    const { data: validDraft, error } = schema.safeParse(draft);
    if (error) return { status: 'rejected', message: error.issues[0]?.message ?? error.message };
    return editSetup((setup, context) => save(setup, validDraft, context));
  }

  function editAppSettings(changes: Partial<AppData['appSettings']>): Promise<EditResult> {
    return enqueueCommand(async () => {
      const { data } = getState(store);
      const appSettings = keepIfEqual(data.appSettings, { ...data.appSettings, ...changes });
      await runner.runCommand({ type: 'edit', editedData: { ...data, appSettings } });
      return getEditResult();
    });
  }

  return {
    saveProfile: (draft) => saveDraft(profileDraftSchema, draft, profileEdits.saveProfile),
    duplicateProfile: (id) =>
      editSetup((setup, context) => profileEdits.duplicateProfile(setup, id, context)),
    deleteProfile: (id) => editSetup((setup) => profileEdits.deleteProfile(setup, id)),
    moveProfile: (id, targetId) =>
      editSetup((setup) => profileEdits.moveProfile(setup, id, targetId)),

    saveEvent: (draft) => saveDraft(eventDraftSchema, draft, eventEdits.saveEvent),
    saveProfileWithEvent: (profile, event) =>
      saveDraft(profileWithEventSchema, { profile, event }, (setup, drafts, context) =>
        eventEdits.saveEvent(
          profileEdits.saveProfile(setup, drafts.profile, context),
          drafts.event,
          context,
        ),
      ),
    duplicateEvent: (id) =>
      editSetup((setup, context) => eventEdits.duplicateEvent(setup, id, context)),
    deleteEvent: (id) => editSetup((setup) => eventEdits.deleteEvent(setup, id)),
    moveEvent: (id, targetId) => editSetup((setup) => eventEdits.moveEvent(setup, id, targetId)),
    setEventEnabled: (id, isEnabled) =>
      editSetup((setup, context) => eventEdits.setEventEnabled(setup, id, isEnabled, context)),

    setEventsEnabled: (eventsEnabled) => editAppSettings({ eventsEnabled }),
    updatePreferences: editAppSettings,

    importBackup: (backup, mode) =>
      enqueueCommand(async () => {
        const { data, storageProblem } = getState(store);
        const nowMs = clock.getNowMs();
        const editedData = applyBackup(data, backup, mode, nowMs);
        const message = findProblem(data, editedData);
        if (message) return { status: 'rejected', message };

        const isBackedUp = await enqueueOutput(() =>
          runPortCall('writeImportBackup', () => writeImportBackup(backupDirectory, data, nowMs)),
        );
        if (!isBackedUp) {
          return { status: 'rejected', message: 'Could not back up your present setup first' };
        }
        await commitSetup(data, editedData);

        // Only replacing is the owner's decision to give up data that could not be read.
        const resolvesProblem = persistence.isUnread()
          ? mode === 'replace'
          : storageProblem !== null;
        if (resolvesProblem) {
          await persistence.overwriteStorage();
          await runner.runCommand({ type: 'check' });
        }
        return getEditResult();
      }),
  };
}
