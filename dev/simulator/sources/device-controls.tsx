import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { POSITIONS } from '@/domain/triggers/orientation';
import { POSITION_NAMES } from '@/text/trigger-text/value-text';
import { sizes, useTheme } from '@/theme';

import { SAMPLE_CATALOGS, SAMPLE_PLACES } from '../../sample-catalogs';
import { ToggleChip } from '../components/ToggleChip';
import { WrapRow } from '../components/WrapRow';
import {
  listCatalogOptions,
  listNamedOptions,
  type SourceControlProps,
  type SourceControls,
} from './source-control';
import { useTriggerParams } from './useTriggerParams';

function BatteryControl({ reading, onChange }: SourceControlProps<'battery'>): ReactElement {
  const { colors } = useTheme();
  return (
    <WrapRow>
      <input
        type="range"
        aria-label="Battery level"
        value={reading.levelPct}
        onChange={(event) => onChange({ ...reading, levelPct: event.target.valueAsNumber })}
        style={{ flex: 1, accentColor: colors.text.accent }}
      />
      <AppText variant="bodyStrong" style={styles.level}>
        {reading.levelPct}%
      </AppText>
      <ToggleChip
        label="Charging"
        value={reading.isCharging}
        onChange={(isCharging) => onChange({ ...reading, isCharging })}
      />
    </WrapRow>
  );
}

function ScreenControl({ reading, onChange }: SourceControlProps<'screen'>): ReactElement {
  return (
    <WrapRow>
      <ToggleChip
        label="Screen on"
        value={reading.isOn}
        onChange={(isOn) => onChange({ ...reading, isOn })}
      />
      <ToggleChip
        label="Locked"
        value={reading.isLocked}
        onChange={(isLocked) => onChange({ ...reading, isLocked })}
      />
    </WrapRow>
  );
}

function OrientationControl({
  reading,
  onChange,
}: SourceControlProps<'orientation'>): ReactElement {
  return (
    <ChipGroup
      label="Position"
      options={listNamedOptions(POSITIONS, POSITION_NAMES)}
      value={reading.position}
      onChange={(position) => onChange({ position })}
    />
  );
}

function ApplicationControl({
  reading,
  onChange,
}: SourceControlProps<'application'>): ReactElement {
  return (
    <ChipGroup
      label="App in front"
      options={[{ value: null, label: 'None' }, ...listCatalogOptions(SAMPLE_CATALOGS.apps)]}
      value={reading.foregroundAppId}
      onChange={(foregroundAppId) => onChange({ foregroundAppId })}
    />
  );
}

function LocationControl({ reading, onChange }: SourceControlProps<'location'>): ReactElement {
  const places = uniqBy(
    [...useTriggerParams('location'), ...SAMPLE_PLACES],
    ({ lat, lon }) => `${lat},${lon}`,
  );
  return (
    <WrapRow>
      {places.map(({ lat, lon, label }) => (
        <Chip
          key={`${lat},${lon}`}
          role="radio"
          label={label || `${lat}, ${lon}`}
          isSelected={reading.lat === lat && reading.lon === lon}
          onPress={() => onChange({ ...reading, lat, lon })}
        />
      ))}
    </WrapRow>
  );
}

export const DEVICE_CONTROLS: SourceControls<
  'battery' | 'screen' | 'orientation' | 'application' | 'location'
> = {
  battery: BatteryControl,
  screen: ScreenControl,
  orientation: OrientationControl,
  application: ApplicationControl,
  location: LocationControl,
};

// A fixed width keeps the slider from resizing while it is dragged.
const styles = StyleSheet.create({ level: { width: sizes.tile.sm } });
