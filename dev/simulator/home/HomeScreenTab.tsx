import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/SectionLabel';
import { radii, spacing } from '@/theme';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { usePhone } from '../phone-context';
import { Launcher } from './Launcher';
import { NotificationList } from './NotificationList';
import { QuickSettingsTile } from './QuickSettingsTile';

export function HomeScreenTab(): ReactElement {
  const phone = usePhone();
  const snapshot = usePhoneState(phone, 'homeScreen');
  return (
    <>
      <SectionLabel>Quick Settings and notifications</SectionLabel>
      {snapshot && (
        <QuickSettingsTile snapshot={snapshot} onOpen={() => void phone.launchApp('tile')} />
      )}
      <NotificationList />
      <SectionLabel>Widgets and shortcuts</SectionLabel>
      <div className="wallpaper" style={{ padding: spacing.lg, borderRadius: radii.hero }}>
        <Launcher />
      </div>
    </>
  );
}
