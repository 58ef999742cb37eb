import { useMemo } from 'react';

import { type CheckContext, createCheckContext } from '@/domain/setup-check/check-context';

import { useAccess } from './useAccess';
import { useEngineState } from './useEngineState';

/** Built again only when the stored setup changes, not with each edit in a form. */
export function useCheckContext(): CheckContext {
  const profiles = useEngineState(({ data }) => data.profiles);
  const events = useEngineState(({ data }) => data.events);
  const triggers = useEngineState(({ data }) => data.triggers);
  const { getTriggerAccess } = useAccess();
  return useMemo(
    () =>
      createCheckContext(
        { profiles, events, triggers },
        (type) => getTriggerAccess(type).support !== 'unsupported',
      ),
    [profiles, events, triggers, getTriggerAccess],
  );
}
