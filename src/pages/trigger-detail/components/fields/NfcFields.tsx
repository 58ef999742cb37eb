import union from 'lodash/union';
import without from 'lodash/without';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { DurationChoiceRow } from '@/pages/common/DurationChoiceRow';

import { useNfcScan } from '../../business/useNfcScan';
import { FieldGroup } from '../FieldGroup';
import { RemovableChips } from '../RemovableChips';
import { SegmentedField } from '../SegmentedField';
import type { FieldsProps } from './fields-props';

const DEFAULT_DURATION_SEC = 1800;

const IS_TIMED_OPTIONS = [
  { value: false, label: 'Until the next scan' },
  { value: true, label: 'For a while' },
];

export function NfcFields({ params, onChange, errors }: FieldsProps<'nfc'>): ReactElement {
  const [scannedTagId, setScannedTagId] = useState<string>();
  const { isScanning, startScan, cancelScan, error } = useNfcScan((tagId) => {
    setScannedTagId(tagId);
    onChange({ tagIds: union(params.tagIds, [tagId]) });
  });
  const hint = params.tagIds.length > 0 ? 'Scan a tag again to see which one it is.' : undefined;

  return (
    <>
      <CardList>
        <FieldGroup label="Tags" hint={hint} error={error ?? errors.tagIds}>
          <RemovableChips
            values={params.tagIds}
            formatLabel={(tagId, index) =>
              `Tag ${index + 1}${tagId === scannedTagId ? ' (just scanned)' : ''}`
            }
            onRemove={(tagId) => onChange({ tagIds: without(params.tagIds, tagId) })}
          />
          <Button label="Scan a tag" icon="scan" variant="secondary" onPress={startScan} />
        </FieldGroup>
        <SegmentedField
          label="After a scan, match"
          options={IS_TIMED_OPTIONS}
          value={params.durationSec !== null}
          onChange={(isTimed) =>
            onChange({ durationSec: isTimed ? (params.durationSec ?? DEFAULT_DURATION_SEC) : null })
          }
        />
        {params.durationSec !== null && (
          <DurationChoiceRow
            label="Match for"
            valueSec={params.durationSec}
            onChange={(durationSec) => onChange({ durationSec })}
          />
        )}
      </CardList>
      <Sheet isOpen={isScanning} onClose={cancelScan} title="Scan a tag">
        <EmptyState
          icon="scan"
          title="Ready to scan"
          description="Hold the tag to the back of your phone."
          action={{ label: 'Cancel', variant: 'secondary', onPress: cancelScan }}
        />
      </Sheet>
    </>
  );
}
