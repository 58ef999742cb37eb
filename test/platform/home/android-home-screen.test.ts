import { PROFILE_ICONS, type ProfileIconName } from '@/domain/profiles/appearance';
import { createAndroidHomeScreen } from '@/platform/home/android-home-screen';
import type { HomeScreenProfile, HomeScreenSnapshot } from '@/ports/home-screen';

import type { NativeSnapshot } from '../../../modules/attune-device/src/home-module';

const GLYPH_MAP = {
  ...(Object.fromEntries(PROFILE_ICONS.map((icon) => [icon, 0])) as Record<
    ProfileIconName,
    number
  >),
  briefcase: 0xf1b1,
};
const WORK: HomeScreenProfile = { id: 'work', name: 'Work', icon: 'briefcase', color: '#3B6FE0' };
const HOME: HomeScreenProfile = { id: 'home', name: 'Home', icon: 'home', color: '#1F9464' };
const NATIVE_WORK = { id: 'work', name: 'Work', glyph: '\uf1b1', color: '#3B6FE0' };

function createHomeScreen({ canPin = true } = {}) {
  const homeModule = {
    saveSnapshot: jest.fn<Promise<void>, [string]>(),
    pinShortcut: jest.fn<Promise<boolean>, [string]>().mockResolvedValue(canPin),
  };
  return { homeModule, homeScreen: createAndroidHomeScreen(homeModule, GLYPH_MAP) };
}

async function saveSnapshot(overrides: Partial<HomeScreenSnapshot>) {
  const { homeModule, homeScreen } = createHomeScreen();
  await homeScreen.updateSnapshot({
    theme: 'system',
    profiles: [WORK, HOME],
    listedProfileIds: [],
    activeProfileId: null,
    title: 'No profile',
    subtitle: 'No events running',
    emptyListText: 'No profiles yet',
    ...overrides,
  });
  return JSON.parse(homeModule.saveSnapshot.mock.calls[0]![0]) as NativeSnapshot;
}

function saveListedProfiles(profileCount: number) {
  const listedProfileIds = Array.from({ length: profileCount }, (_, index) => `profile-${index}`);
  const profiles = listedProfileIds.map((id) => ({ ...WORK, id }));
  return saveSnapshot({ profiles, listedProfileIds });
}

test('the active profile reaches the widgets with the glyph of its icon', async () => {
  expect((await saveSnapshot({ activeProfileId: 'work' })).activeProfile).toEqual(NATIVE_WORK);
});

test('the widgets have no active profile when none is active', async () => {
  expect((await saveSnapshot({ activeProfileId: null })).activeProfile).toBeNull();
});

test('the list widget gets the listed profiles in their order', async () => {
  const { listedProfiles } = await saveSnapshot({ listedProfileIds: ['home', 'work'] });
  expect(listedProfiles.map(({ name }) => name)).toEqual(['Home', 'Work']);
});

test('of 1,000 profiles the list widget gets the first 25', async () => {
  const { profiles, listedProfiles } = await saveListedProfiles(1000);
  expect(listedProfiles).toEqual(profiles.slice(0, 25));
});

test.each([
  [25, false],
  [26, true],
])('with %i profiles, offering "Show all profiles" is %s', async (profileCount, expected) => {
  expect((await saveListedProfiles(profileCount)).isListTruncated).toBe(expected);
});

test('a profile that is not listed still keeps its shortcut enabled', async () => {
  const { profiles } = await saveSnapshot({ listedProfileIds: ['home'] });
  expect(profiles).toContainEqual(NATIVE_WORK);
});

test('the theme and the texts reach the widgets unchanged', async () => {
  const fields = {
    theme: 'dark',
    title: 'A "quoted" <b>',
    subtitle: '100%',
    emptyListText: 'None',
  } as const;
  expect(await saveSnapshot(fields)).toMatchObject(fields);
});

test('a shortcut is pinned with the name, glyph and colour of its profile', async () => {
  const { homeModule, homeScreen } = createHomeScreen();
  await homeScreen.pinShortcut(WORK);
  expect(JSON.parse(homeModule.pinShortcut.mock.calls[0]![0])).toEqual(NATIVE_WORK);
});

test('pinning resolves to false on a launcher that cannot pin', async () => {
  expect(await createHomeScreen({ canPin: false }).homeScreen.pinShortcut(WORK)).toBe(false);
});
