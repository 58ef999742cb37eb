import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

import { GeneralCard } from '../components/GeneralCard';
import { LaunchTargetSection } from '../components/LaunchTargetSection';
import { NotificationSection } from '../components/NotificationSection';
import { PermissionSections } from '../components/PermissionSections';

export function SettingsPage(): ReactElement {
  return (
    <Screen title="Settings" onBack={useCloseScreen()}>
      <GeneralCard />
      <NotificationSection />
      <LaunchTargetSection />
      <PermissionSections />
    </Screen>
  );
}
