import type { TriggerPreview } from '@/domain/evaluation/trigger-preview';
import { MINUTE_MS } from '@/domain/timestamps';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { getAccessProblem } from '@/pages/trigger-detail';
import { formatPreview, MATCHES_NOW, type TriggerTextContext } from '@/text/trigger-text';

type TriggerStatus = {
  text: string;
  tone: 'accent' | 'secondary' | 'warning';
  isGrantable?: boolean;
};

/** The live line of a trigger's row. A disabled trigger has no `preview`. */
export function useTriggerStatus(
  preview: TriggerPreview | undefined,
  textContext: TriggerTextContext,
): TriggerStatus {
  const { getTriggerAccess } = useAccess();
  const nowMs = useNow(MINUTE_MS);
  if (!preview) return { text: 'Switched off, so it does not count', tone: 'secondary' };

  const access = getTriggerAccess(preview.trigger.type);
  const problem = getAccessProblem(access);
  if (problem)
    return { text: problem, tone: 'warning', isGrantable: access.missingPermissions.length > 0 };
  if (preview.match === 'matched') return { text: MATCHES_NOW, tone: 'accent' };
  return { text: formatPreview(preview, textContext, nowMs), tone: 'secondary' };
}
