import { useMemo } from 'react';

import { type AccessLookup, createAccessLookup } from '@/engine/access';

import { useApp } from './useApp';
import { useEngineState } from './useEngineState';

export function useAccess(): AccessLookup {
  const { permissions } = useApp().services;
  const capabilities = useEngineState((state) => state.capabilities);
  return useMemo(() => createAccessLookup(capabilities, permissions), [capabilities, permissions]);
}
