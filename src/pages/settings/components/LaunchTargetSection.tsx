import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import type { Option } from '@/components/option';
import { SectionLabel } from '@/components/SectionLabel';
import type { LaunchTarget } from '@/domain/app-settings';

import { useAppSettings } from '../business/useAppSettings';
import { SegmentedRow } from './SegmentedRow';

const ORIGINS = [
  { origin: 'home', label: 'Home icon' },
  { origin: 'widget', label: 'Widgets' },
  { origin: 'notif', label: 'Notification' },
] as const;

const TARGET_OPTIONS: Option<LaunchTarget>[] = [
  { value: 'activator', label: 'Activator' },
  { value: 'editor', label: 'Editor' },
];

export function LaunchTargetSection(): ReactElement {
  const { appSettings, updatePreferences } = useAppSettings();
  const { launchTargets } = appSettings;
  return (
    <>
      <SectionLabel>What a tap opens</SectionLabel>
      <CardList>
        {ORIGINS.map(({ origin, label }) => (
          <SegmentedRow
            key={origin}
            label={label}
            options={TARGET_OPTIONS}
            value={launchTargets[origin]}
            onChange={(target) =>
              updatePreferences({ launchTargets: { ...launchTargets, [origin]: target } })
            }
          />
        ))}
      </CardList>
    </>
  );
}
