import type { ManualSource } from '@/domain/activation-log';
import type { Preferences } from '@/domain/app-settings';
import type { Backup, ImportMode } from '@/domain/backup/backup';
import type { EventDraft } from '@/domain/events/event';
import type { ProfileDraft } from '@/domain/profiles/profile';

import type { AutomaticBackup } from './automatic-backups';
import type { EngineStore } from './store';

export type EditResult =
  | { status: 'saved' }
  /** The edit is in force in memory, but storage refused it. Repeating the edit is safe. */
  | { status: 'notStored' }
  /** Nothing changed. `message` names the cause in the owner's words. */
  | { status: 'rejected'; message: string };

type ActivationOptions = {
  source: ManualSource;
  /** Makes the activation a timed one. */
  untilMs?: number;
};

export interface EditCommands {
  /** Adds the profile, or replaces the one with the same id. */
  saveProfile(draft: ProfileDraft): Promise<EditResult>;
  duplicateProfile(profileId: string): Promise<EditResult>;
  deleteProfile(profileId: string): Promise<EditResult>;
  /** Moves a profile to the index of `targetProfileId`, so that it works in a filtered list. */
  moveProfile(profileId: string, targetProfileId: string): Promise<EditResult>;

  /** Adds the event, or replaces the one with the same id, along with its triggers. */
  saveEvent(draft: EventDraft): Promise<EditResult>;
  /** Saves both in one step. */
  saveProfileWithEvent(profile: ProfileDraft, event: EventDraft): Promise<EditResult>;
  duplicateEvent(eventId: string): Promise<EditResult>;
  deleteEvent(eventId: string): Promise<EditResult>;
  moveEvent(eventId: string, targetEventId: string): Promise<EditResult>;
  setEventEnabled(eventId: string, isEnabled: boolean): Promise<EditResult>;

  setEventsEnabled(isEnabled: boolean): Promise<EditResult>;
  updatePreferences(changes: Partial<Preferences>): Promise<EditResult>;

  /** Writes an automatic backup first. */
  importBackup(backup: Backup, mode: ImportMode): Promise<EditResult>;
}

/** Commands run one at a time, in call order, and resolve after their device writes. */
export interface Engine extends EditCommands {
  readonly store: EngineStore;

  /** Loads storage and evaluates the present. Other commands wait for it; repeated calls do nothing. */
  start(): Promise<void>;
  /** Ends all subscriptions. */
  stop(): void;
  /** Resolves when no command is queued, including those that sources have signalled. */
  waitUntilIdle(): Promise<void>;

  handleAlarm(): Promise<void>;
  /** After the clock or the time zone was set. */
  handleClockChange(): Promise<void>;
  /** Reads every source and permission again: periodic check, foreground return, access granted. */
  runCheck(): Promise<void>;

  /** Ignores an unknown `profileId`. */
  activateProfile(profileId: string, options: ActivationOptions): Promise<void>;
  resumeEvents(): Promise<void>;

  /** Newest first. */
  listAutomaticBackups(): Promise<AutomaticBackup[]>;
  /** Returns the file's text, for `parseBackup`. */
  readAutomaticBackup(name: string): Promise<string>;

  /** Reads storage again after a failed read, or writes it again after a failed write. */
  retryStorage(): Promise<void>;
  /** Replaces corrupt values, which are already in quarantine, with the data in memory. */
  discardCorruptData(): Promise<void>;
}
