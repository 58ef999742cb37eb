import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { type ReactElement, useState } from 'react';

import { CardList } from '@/components/CardList';
import { CardSection } from '@/components/CardSection';
import { Chip } from '@/components/Chip';
import { ssidSchema } from '@/domain/common-schemas';
import type { WifiReading } from '@/domain/triggers/wifi';
import { type SourceRequest, useSourceListener } from '@/hooks/useSourceListener';

import { useTextList } from '../../business/useTextList';
import { FieldGroup } from '../FieldGroup';
import { SegmentedField } from '../SegmentedField';
import { TextListField } from '../TextListField';
import { WrappingRow } from '../WrappingRow';
import type { FieldsProps } from './fields-props';

const MODE_OPTIONS = [
  { value: 'connected', label: 'Connected' },
  { value: 'nearby', label: 'Nearby' },
  { value: 'notConnected', label: 'Not connected' },
] as const;

/** The `nearby` mode makes the source scan. */
const SCAN_REQUESTS: SourceRequest<'wifi'>[] = [
  { type: 'wifi', params: { ssids: [], mode: 'nearby' } },
];

export function WifiFields({ params, onChange, errors }: FieldsProps<'wifi'>): ReactElement {
  const list = useTextList(params.ssids, ssidSchema, (ssids) => onChange({ ssids }));
  const [reading, setReading] = useState<WifiReading | null>(null);
  useSourceListener(SCAN_REQUESTS, (state) =>
    setReading(state.status === 'available' ? state.reading : null),
  );

  const visibleSsids = uniq(compact([reading?.connectedSsid, ...(reading?.nearbySsids ?? [])]));
  const suggestedSsids = difference(visibleSsids, list.addedValues);

  return (
    <CardList>
      <SegmentedField
        label="The phone is"
        options={MODE_OPTIONS}
        value={params.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <CardSection>
        <TextListField
          list={list}
          label="Network name"
          emptyHint="Leave it empty to match any network."
          error={errors.ssids}
        />
      </CardSection>
      {suggestedSsids.length > 0 && (
        <FieldGroup label="Networks here">
          <WrappingRow>
            {suggestedSsids.map((ssid) => (
              <Chip
                key={ssid}
                label={ssid === reading?.connectedSsid ? `${ssid} (connected)` : ssid}
                accessibilityLabel={`Add ${ssid}`}
                icon="add"
                onPress={() => list.addValue(ssid)}
              />
            ))}
          </WrappingRow>
        </FieldGroup>
      )}
    </CardList>
  );
}
