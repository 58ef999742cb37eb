import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import type { Option } from '@/components/option';
import { SectionLabel } from '@/components/SectionLabel';
import { ToggleRow } from '@/components/ToggleRow';
import type { Preferences } from '@/domain/app-settings';
import { useEngineState } from '@/hooks/useEngineState';
import { usePermissionPrompt } from '@/pages/common/usePermissionPrompt';

import { useAppSettings } from '../business/useAppSettings';
import { SegmentedRow } from './SegmentedRow';

const ICON_STYLE_OPTIONS: Option<Preferences['iconStyle']>[] = [
  { value: 'colour', label: 'Colour' },
  { value: 'monochrome', label: 'Monochrome' },
];

export function NotificationSection(): ReactElement {
  const { appSettings, updatePreferences } = useAppSettings();
  const { requestPermissions, permissionDialog } = usePermissionPrompt();
  const status = useEngineState((state) => state.capabilities?.permissions.notifications);
  const isBlocked = appSettings.statusBarNotif && status === 'denied';

  function setStatusBarNotification(statusBarNotif: boolean): void {
    updatePreferences({ statusBarNotif });
    if (statusBarNotif) void requestPermissions(['notifications']);
  }

  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      <CardList>
        <ToggleRow
          label="Status bar notification"
          description={
            isBlocked ? 'Hidden until you allow notifications below' : 'Shows the active profile'
          }
          descriptionTone={isBlocked ? 'warning' : 'secondary'}
          value={appSettings.statusBarNotif}
          onChange={setStatusBarNotification}
        />
        <ToggleRow
          label="Toast message"
          description="A short message when the profile changes"
          value={appSettings.toast}
          onChange={(toast) => updatePreferences({ toast })}
        />
        <SegmentedRow
          label="Icon style"
          options={ICON_STYLE_OPTIONS}
          value={appSettings.iconStyle}
          onChange={(iconStyle) => updatePreferences({ iconStyle })}
        />
      </CardList>
      {permissionDialog}
    </>
  );
}
