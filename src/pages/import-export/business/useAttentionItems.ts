import { useEffect, useState } from 'react';

import { listUsages } from '@/domain/setup-usage';
import { useAccess } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';

import { type AttentionItem, listAttentionItems } from './attention-items';

/** Undefined until the first check ends. It checks again after each edit and each grant. */
export function useAttentionItems(): AttentionItem[] | undefined {
  const { services } = useApp();
  const access = useAccess();
  const profiles = useEngineState(({ data }) => data.profiles);
  const events = useEngineState(({ data }) => data.events);
  const triggers = useEngineState(({ data }) => data.triggers);
  const [items, setItems] = useState<AttentionItem[]>();

  useEffect(() => {
    let isCurrent = true;
    void listAttentionItems(listUsages({ profiles, events, triggers }), access, services).then(
      (foundItems) => isCurrent && setItems(foundItems),
    );
    return () => {
      isCurrent = false;
    };
  }, [profiles, events, triggers, access, services]);

  return items;
}
