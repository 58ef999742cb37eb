import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';

export function DrawerLayout(): ReactElement {
  return <Drawer screenOptions={{ headerShown: false }} />;
}
