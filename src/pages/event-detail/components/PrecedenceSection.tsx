import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CardList } from '@/components/CardList';
import { SectionLabel } from '@/components/SectionLabel';
import { Stepper } from '@/components/Stepper';
import { ToggleRow } from '@/components/ToggleRow';
import { MAX_PRIORITY, MIN_PRIORITY } from '@/domain/events/event';

import type { EventControl } from '../business/useEventForm';

export function PrecedenceSection({ control }: { control: EventControl }): ReactElement {
  const priority = useController({ control, name: 'priority' }).field;
  const ignoreManual = useController({ control, name: 'ignoreManual' }).field;

  return (
    <>
      <SectionLabel>Who wins</SectionLabel>
      <CardList>
        <Stepper
          label="Priority"
          description="The highest running event wins"
          min={MIN_PRIORITY}
          max={MAX_PRIORITY}
          value={priority.value}
          onChange={priority.onChange}
        />
        <ToggleRow
          label="Ignore manual activation"
          description="Stays on when you pick another profile"
          value={ignoreManual.value}
          onChange={ignoreManual.onChange}
        />
      </CardList>
    </>
  );
}
