import { type ReactElement, useEffect } from 'react';

import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';

import { AppProviders } from '../components/AppProviders';
import { RootStack } from '../components/RootStack';

export function RootLayout(): ReactElement {
  const { engine } = useApp();
  const isLoaded = useEngineState((state) => state.isLoaded);
  useEffect(() => void engine.start(), [engine]);
  return <AppProviders>{isLoaded && <RootStack />}</AppProviders>;
}
