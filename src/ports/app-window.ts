import type { Unsubscribe } from './unsubscribe';

/** The tile always opens the Activator; the others open the owner's launch target. */
export type LaunchOrigin = 'home' | 'widget' | 'notif' | 'tile';

export interface AppWindow {
  /** Returns what opened the window, once. Null for a link or a return from the recent apps. */
  takeLaunchOrigin(): Promise<LaunchOrigin | null>;
  /** Calls `listener` when the existing window is opened again. */
  subscribeToLaunches(listener: (origin: LaunchOrigin) => void): Unsubscribe;
  /** Moves the app to the back, which returns the owner to the previous screen. */
  moveToBack(): Promise<void>;
}
