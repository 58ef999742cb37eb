import type { Preferences } from '@/domain/app-settings';

import type { Unsubscribe } from './unsubscribe';

/** The tile always opens the Activator; the others open the owner's launch target. */
export type LaunchOrigin = 'home' | 'widget' | 'notif' | 'tile';

export interface AppWindow {
  /** Returns what opened the window, once. Null for a link or a return from the recent apps. */
  takeLaunchOrigin(): Promise<LaunchOrigin | null>;
  /**
   * Calls `listener` when the existing window is opened again. `wasInFront` is true when the owner
   * was already looking at the app, as when the tile is tapped over it.
   */
  subscribeToLaunches(listener: (origin: LaunchOrigin, wasInFront: boolean) => void): Unsubscribe;
  /** Moves the app to the back, which returns the owner to the previous screen. */
  moveToBack(): Promise<void>;
  /**
   * Sets the theme of Android's own dialogs and of `useColorScheme`; `system` follows the phone.
   * Each new window starts with `system`.
   */
  setTheme(theme: Preferences['theme']): void;
}
