import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/pages/common/useStackOptions';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(editor)" />
      <Stack.Screen name="activator" options={SHEET_OPTIONS} />
    </Stack>
  );
}
