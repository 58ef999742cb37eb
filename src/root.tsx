import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppContext, type AppDependencies } from '@/hooks/app-context';

const routeContext = require.context('./app', true, /\.tsx?$/);

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <AppContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppContext>
  );
}
