import type { ReactElement } from 'react';

import type { Option } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { TimeLimit } from '@/domain/time-limit';
import { useApp } from '@/hooks/useApp';
import { useLocale } from '@/hooks/useLocale';
import { formatClockTime } from '@/text/time-text';

type TimeLimitControlProps = { limit: TimeLimit; onChange: (limit: TimeLimit) => void };

/** The next full hour, as HH:MM. */
function getSuggestedTime(nowMs: number): string {
  return `${String((new Date(nowMs).getHours() + 1) % 24).padStart(2, '0')}:00`;
}

export function TimeLimitControl({ limit, onChange }: TimeLimitControlProps): ReactElement {
  const { clock, pickers } = useApp().services;
  const locale = useLocale();
  const chosenTime = limit.type === 'until' ? limit.clockTime : undefined;

  async function selectType(type: TimeLimit['type']): Promise<void> {
    if (type !== 'until') return onChange({ type });
    const clockTime = await pickers.pickTime(chosenTime ?? getSuggestedTime(clock.getNowMs()));
    if (clockTime !== null) onChange({ type, clockTime });
  }

  const options: Option<TimeLimit['type']>[] = [
    { value: 'none', label: 'No limit' },
    { value: 'halfHour', label: '30 min' },
    { value: 'hour', label: '1 hour' },
    {
      value: 'until',
      label: chosenTime ? `Until ${formatClockTime(chosenTime, locale)}` : 'Until…',
    },
  ];
  return (
    <SegmentedControl
      label="Time limit"
      options={options}
      value={limit.type}
      onChange={(type) => void selectType(type)}
    />
  );
}
