import difference from 'lodash/difference';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { CardSection } from '@/components/CardSection';
import { Chip } from '@/components/Chip';
import { ssidSchema } from '@/domain/common-schemas';
import { useVisibleNetworks } from '@/hooks/useVisibleNetworks';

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

export function WifiFields({ params, onChange, errors }: FieldsProps<'wifi'>): ReactElement {
  const list = useTextList(params.ssids, ssidSchema, (ssids) => onChange({ ssids }));
  const networks = useVisibleNetworks();
  const suggestedSsids = difference(networks.ssids, list.addedValues);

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
                label={ssid === networks.connectedSsid ? `${ssid} (connected)` : ssid}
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
