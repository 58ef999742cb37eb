import { useContext } from 'react';

import { AppContext, type AppDependencies } from './app-context';

export function useApp(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) throw new Error('useApp requires an AppContext provider');
  return dependencies;
}
