import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import type { Option } from '@/components/option';
import { ToggleRow } from '@/components/ToggleRow';
import type { Preferences } from '@/domain/app-settings';

import { useAppSettings } from '../business/useAppSettings';
import { SegmentedRow } from './SegmentedRow';

const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function GeneralCard(): ReactElement {
  const { appSettings, updatePreferences, setEventsEnabled } = useAppSettings();
  const { eventsEnabled } = appSettings;
  return (
    <CardList>
      <ToggleRow
        label="Events enabled"
        description={
          eventsEnabled
            ? 'Events switch profiles for you'
            : 'No event starts until you turn this on'
        }
        descriptionTone={eventsEnabled ? 'secondary' : 'warning'}
        value={eventsEnabled}
        onChange={setEventsEnabled}
      />
      <SegmentedRow
        label="Theme"
        options={THEME_OPTIONS}
        value={appSettings.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
    </CardList>
  );
}
