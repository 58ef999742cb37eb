import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import type { UserAction } from '@/ports/notifications';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { usePhone } from '../phone-context';
import { NotificationCard } from './NotificationCard';

export function NotificationList(): ReactElement {
  const phone = usePhone();
  const status = usePhoneState(phone, 'statusNotification');
  const userActions = usePhoneState(phone, 'userActionNotification');
  const alerts = usePhoneState(phone, 'alerts');
  const isBlocked = usePhoneState(phone, 'deniedPermissions').includes('notifications');

  if (isBlocked) return <AppText tone="secondary">Notifications are not allowed</AppText>;
  if (!status && !userActions && alerts.length === 0)
    return <AppText tone="secondary">No notifications</AppText>;

  const openApp = (): void => void phone.launchApp('notif');
  const resumeAction = { label: 'Resume events', onPress: () => void phone.engine.resumeEvents() };

  /** Stands in for the system panel, in which the owner changes the value. */
  async function completeAction({ key, value }: UserAction): Promise<void> {
    await phone.setDeviceValue({ key, value });
    await phone.engine.runCheck();
  }

  function openAlert(index: number): void {
    phone.updateState({ alerts: alerts.filter((_, alertIndex) => alertIndex !== index) });
    openApp();
  }

  const buttons = (userActions?.actions ?? []).map((action) => ({
    label: action.label,
    onPress: () => void completeAction(action),
  }));
  const onlyButton = buttons.length === 1 ? buttons[0] : undefined;

  return (
    <>
      {status && (
        <NotificationCard
          {...status}
          label="Status notification"
          actions={status.canResumeEvents ? [resumeAction] : []}
          onPress={openApp}
        />
      )}
      {userActions && (
        <NotificationCard
          {...userActions}
          label="One-tap notification"
          actions={buttons}
          onPress={onlyButton?.onPress ?? openApp}
        />
      )}
      {alerts.map((alert, index) => (
        <NotificationCard key={index} {...alert} label="Alert" onPress={() => openAlert(index)} />
      ))}
    </>
  );
}
