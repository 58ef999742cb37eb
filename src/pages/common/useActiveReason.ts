import { getActiveCause } from '@/domain/explanation/active-cause';
import { useEngineState } from '@/hooks/useEngineState';
import { useLocale } from '@/hooks/useLocale';
import { formatActiveReason } from '@/text/cause-text';

/** "Work is on because of Office hours". */
export function useActiveReason(): string {
  const locale = useLocale();
  return useEngineState(({ data }) => formatActiveReason(getActiveCause(data), locale));
}
