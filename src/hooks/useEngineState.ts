import { useSelector } from '@xstate/react';

import type { EngineState } from '@/engine/store';

import { useApp } from './useApp';

/** Renders again only when the selected value changes; pass `isEqual` if `select` builds a new one. */
export function useEngineState<Value>(
  select: (state: EngineState) => Value,
  isEqual?: (previous: Value, next: Value) => boolean,
): Value {
  return useSelector(useApp().engine.store, ({ context }) => select(context), isEqual);
}
