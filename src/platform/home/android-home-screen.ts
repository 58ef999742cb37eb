import type { ProfileIconName } from '@/domain/profiles/appearance';
import type { HomeScreen, HomeScreenProfile, HomeScreenSnapshot } from '@/ports/home-screen';

import type {
  HomeModule,
  NativeProfile,
  NativeSnapshot,
} from '../../../modules/attune-device/src/home-module';

/** Maps an icon to its code point, or its character, in the Ionicons font. */
type GlyphMap = Record<ProfileIconName, number | string>;

/** The rows and their icon bitmaps must fit in one binder transaction, whose buffer is 1 MB. */
const MAX_LIST_ROW_COUNT = 25;

function toNativeProfile(
  { id, name, icon, color }: HomeScreenProfile,
  glyphMap: GlyphMap,
): NativeProfile {
  const glyph = glyphMap[icon];
  return {
    id,
    name,
    color,
    glyph: typeof glyph === 'number' ? String.fromCodePoint(glyph) : glyph,
  };
}

function toNativeSnapshot(snapshot: HomeScreenSnapshot, glyphMap: GlyphMap): NativeSnapshot {
  const { theme, title, subtitle, emptyListText, listedProfileIds } = snapshot;
  const profiles = snapshot.profiles.map((profile) => toNativeProfile(profile, glyphMap));
  const profilesById = new Map(profiles.map((profile) => [profile.id, profile]));
  return {
    theme,
    title,
    subtitle,
    emptyListText,
    profiles,
    activeProfile: profiles.find(({ id }) => id === snapshot.activeProfileId) ?? null,
    listedProfiles: listedProfileIds
      .slice(0, MAX_LIST_ROW_COUNT)
      .flatMap((id) => profilesById.get(id) ?? []),
    isListTruncated: listedProfileIds.length > MAX_LIST_ROW_COUNT,
  };
}

export function createAndroidHomeScreen(
  homeModule: Pick<HomeModule, 'saveSnapshot' | 'pinShortcut'>,
  glyphMap: GlyphMap,
): HomeScreen {
  return {
    updateSnapshot: (snapshot) =>
      homeModule.saveSnapshot(JSON.stringify(toNativeSnapshot(snapshot, glyphMap))),
    pinShortcut: (profile) =>
      homeModule.pinShortcut(JSON.stringify(toNativeProfile(profile, glyphMap))),
  };
}
