import union from 'lodash/union';
import without from 'lodash/without';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { type SourceRequest, useSourceListener } from '@/hooks/useSourceListener';

import { useGrantTriggerAccess } from '../../business/useGrantTriggerAccess';
import { FieldGroup } from '../FieldGroup';
import { RemovableChips } from '../RemovableChips';
import type { FieldsProps } from './fields-props';

const CELL_REQUESTS: SourceRequest<'cell'>[] = [{ type: 'cell', params: { cellIds: [] } }];

const HINTS = {
  idle: 'A place is usually served by several cells. Add them while you are there.',
  collecting: 'Walk around the place for a few minutes. Each new cell is added.',
  noSignal: 'No cell found yet. Check that location is on and that the phone has a signal.',
};

export function CellFields({ params, onChange, errors }: FieldsProps<'cell'>): ReactElement {
  const grantAccess = useGrantTriggerAccess('cell');
  const [isCollecting, setIsCollecting] = useState(false);
  const [currentCellId, setCurrentCellId] = useState<string | null>(null);
  const addCell = (cellId: string): void => onChange({ cellIds: union(params.cellIds, [cellId]) });

  useSourceListener(CELL_REQUESTS, (state) => {
    const cellId = state.status === 'available' ? state.reading.cellId : null;
    setCurrentCellId(cellId);
    if (isCollecting && cellId !== null) addCell(cellId);
    if (state.status === 'denied' || state.status === 'unsupported') setIsCollecting(false);
  });

  function startCollecting(): void {
    setIsCollecting(true);
    if (currentCellId !== null) addCell(currentCellId);
    else void grantAccess();
  }

  const collectingHint = currentCellId === null ? HINTS.noSignal : HINTS.collecting;

  return (
    <CardList>
      <FieldGroup
        label="Cells"
        hint={isCollecting ? collectingHint : HINTS.idle}
        error={errors.cellIds}
      >
        <RemovableChips
          values={params.cellIds}
          formatLabel={(cellId, index) =>
            `Cell ${index + 1}${cellId === currentCellId ? ' (here now)' : ''}`
          }
          onRemove={(cellId) => onChange({ cellIds: without(params.cellIds, cellId) })}
        />
        {isCollecting ? (
          <Button
            label="Stop adding cells"
            icon="stop"
            variant="secondary"
            onPress={() => setIsCollecting(false)}
          />
        ) : (
          <Button
            label="Add the cells here"
            icon="cellular"
            variant="secondary"
            onPress={startCollecting}
          />
        )}
      </FieldGroup>
    </CardList>
  );
}
