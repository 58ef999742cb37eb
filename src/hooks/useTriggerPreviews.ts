import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';

import { previewTriggers, type TriggerPreview } from '@/domain/evaluation/trigger-preview';
import { SECOND_MS } from '@/domain/timestamps';
import type { SourceStates, SourceType } from '@/domain/triggers/source-state';
import type { Trigger } from '@/domain/triggers/trigger';

import { useEngineState } from './useEngineState';
import { useNow } from './useNow';
import { useSourceListener } from './useSourceListener';

/** The live results of `triggers`, saved or not. The caller memoizes `triggers`. */
export function useTriggerPreviews(triggers: readonly Trigger[]): TriggerPreview[] {
  const data = useEngineState((state) => state.data);
  const nowMs = useNow(SECOND_MS);
  const [sources, setSources] = useState<SourceStates>({});
  const [previousPreviews, setPreviousPreviews] = useState<TriggerPreview[]>([]);

  const requests = useMemo(() => triggers.filter((trigger) => trigger.type !== 'time'), [triggers]);
  useSourceListener<SourceType>(requests, (state, type) =>
    setSources((previous) => ({ ...previous, [type]: state })),
  );

  const previews = previewTriggers(triggers, previousPreviews, { data, sources, nowMs });
  if (!isEqual(previews, previousPreviews)) setPreviousPreviews(previews);
  return previews;
}
