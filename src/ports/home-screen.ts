import type { Preferences } from '@/domain/app-settings';
import type { Profile } from '@/domain/profiles/profile';

export type HomeScreenProfile = Pick<Profile, 'id' | 'name' | 'icon' | 'color'>;

/** Everything that the widgets, the tile and pinned shortcuts show. */
export type HomeScreenSnapshot = {
  theme: Preferences['theme'];
  /** Every profile, in the owner's order. A pinned shortcut whose profile is missing is disabled. */
  profiles: HomeScreenProfile[];
  /** The profiles of the list widget, in the owner's order. */
  listedProfileIds: string[];
  activeProfileId: string | null;
  /** The active profile's name, or the text that stands in for it. */
  title: string;
  /** The running events, or the text that stands in for them. */
  subtitle: string;
  /** What the list widget says while `listedProfileIds` is empty. */
  emptyListText: string;
};

export interface HomeScreen {
  updateSnapshot(snapshot: HomeScreenSnapshot): Promise<void>;
  /** Asks the launcher to pin a shortcut. Resolves to false when the launcher cannot pin. */
  pinShortcut(profile: HomeScreenProfile): Promise<boolean>;
}
