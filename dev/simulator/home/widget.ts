import type { HomeScreenProfile, HomeScreenSnapshot } from '@/ports/home-screen';

export type WidgetProps = { snapshot: HomeScreenSnapshot; onOpen: () => void };

export function findActiveProfile(snapshot: HomeScreenSnapshot): HomeScreenProfile | undefined {
  return snapshot.profiles.find(({ id }) => id === snapshot.activeProfileId);
}
