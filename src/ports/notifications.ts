import type { SettingWrite } from '@/domain/settings/setting-values';

export type StatusNotification = {
  title: string;
  body: string;
  /** The profile's colour, or null for the monochrome style. */
  color: string | null;
  /** Adds the "Resume events" action. */
  canResumeEvents: boolean;
};

/** A setting that only the owner can change; `label` reads like "Turn on Bluetooth". */
export type UserAction = SettingWrite & { label: string };

export type UserActionNotification = { title: string; body: string; actions: UserAction[] };

export interface Notifications {
  /** Replaces the ongoing status notification; null removes it. */
  setStatus(status: StatusNotification | null): Promise<void>;
  /** Replaces the one notification that opens system panels; null removes it. */
  setUserActions(notification: UserActionNotification | null): Promise<void>;
  showAlert(title: string, body: string): Promise<void>;
  /** Shows a system toast, which is visible with the app closed too. */
  showToast(text: string): Promise<void>;
  playSound(uri: string): Promise<void>;
}
