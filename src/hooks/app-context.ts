import { createContext } from 'react';

import type { Engine } from '@/engine/engine-types';
import type { Services } from '@/ports/services';

/** What an entry point hands to the screens. */
export type AppDependencies = { engine: Engine; services: Services };

export const AppContext = createContext<AppDependencies | null>(null);
