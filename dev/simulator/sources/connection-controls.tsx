import union from 'lodash/union';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ChipGroup } from '@/components/ChipGroup';
import { ACCESSORIES } from '@/domain/triggers/accessory';
import { RADIOS } from '@/domain/triggers/radio';
import { getSettingLabel } from '@/text/setting-text';
import { ACCESSORY_NAMES } from '@/text/trigger-text/value-text';

import { SAMPLE_CATALOGS, SAMPLE_CELL_IDS, SAMPLE_SSIDS } from '../../sample-catalogs';
import { ToggleChip } from '../components/ToggleChip';
import { WrapRow } from '../components/WrapRow';
import { usePhone } from '../phone-context';
import {
  listCatalogOptions,
  listNamedOptions,
  type SourceControlProps,
  type SourceControls,
} from './source-control';
import { useTriggerParams } from './useTriggerParams';

const listTextOptions = (texts: string[]) => texts.map((text) => ({ value: text, label: text }));

function WifiControl({ reading, onChange }: SourceControlProps<'wifi'>): ReactElement {
  const usedSsids = useTriggerParams('wifi').flatMap(({ ssids }) => ssids);
  const options = listTextOptions(
    union(SAMPLE_SSIDS, usedSsids, reading.connectedSsid === null ? [] : [reading.connectedSsid]),
  );
  return (
    <>
      <ChipGroup
        label="Connected network"
        options={[...options, { value: null, label: 'Not connected' }]}
        value={reading.connectedSsid}
        onChange={(connectedSsid) => onChange({ ...reading, connectedSsid })}
      />
      <AppText variant="secondary" tone="secondary">
        In range
      </AppText>
      <ChipGroup
        label="Networks in range"
        options={options}
        isMultiple
        values={reading.nearbySsids ?? []}
        onChange={(nearbySsids) => onChange({ ...reading, nearbySsids })}
      />
    </>
  );
}

function BluetoothControl({ reading, onChange }: SourceControlProps<'bluetooth'>): ReactElement {
  return (
    <ChipGroup
      label="Connected devices"
      options={listCatalogOptions(SAMPLE_CATALOGS.bluetoothDevices)}
      isMultiple
      values={reading.connectedAddresses}
      onChange={(connectedAddresses) => onChange({ connectedAddresses })}
    />
  );
}

function AccessoryControl({ reading, onChange }: SourceControlProps<'accessory'>): ReactElement {
  return (
    <ChipGroup
      label="Connected accessories"
      options={listNamedOptions(ACCESSORIES, ACCESSORY_NAMES)}
      isMultiple
      values={reading.accessories}
      onChange={(accessories) => onChange({ accessories })}
    />
  );
}

function CellControl({ reading, onChange }: SourceControlProps<'cell'>): ReactElement {
  const usedCellIds = useTriggerParams('cell').flatMap(({ cellIds }) => cellIds);
  return (
    <ChipGroup
      label="Serving cell"
      options={[
        ...listTextOptions(union(SAMPLE_CELL_IDS, usedCellIds)),
        { value: null, label: 'No signal' },
      ]}
      value={reading.cellId}
      onChange={(cellId) => onChange({ cellId })}
    />
  );
}

/** Switches the radio itself, which the reading then follows. */
function RadioControl({ reading }: SourceControlProps<'radio'>): ReactElement {
  const phone = usePhone();
  return (
    <WrapRow>
      {RADIOS.map((key) => (
        <ToggleChip
          key={key}
          label={getSettingLabel(key)}
          value={reading[key] ?? false}
          onChange={(value) => void phone.setDeviceValue({ key, value })}
        />
      ))}
    </WrapRow>
  );
}

export const CONNECTION_CONTROLS: SourceControls<
  'wifi' | 'bluetooth' | 'accessory' | 'cell' | 'radio'
> = {
  wifi: WifiControl,
  bluetooth: BluetoothControl,
  accessory: AccessoryControl,
  cell: CellControl,
  radio: RadioControl,
};
