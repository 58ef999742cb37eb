import isEqual from 'lodash/isEqual';

import type { AppData } from '@/domain/app-data';
import { canResumeEvents, getActiveProfile } from '@/domain/automation-status';
import type { HomeScreenSnapshot } from '@/ports/home-screen';
import type { Locale } from '@/ports/locale';
import type { StatusNotification } from '@/ports/notifications';
import type { Services } from '@/ports/services';
import { formatEventsStatus, NO_ACTIVE_PROFILE } from '@/text/status-text';

import { runPortCall } from './call-port';

export type StatusPublisher = {
  /** Updates the status notification and the home screen where `data` changes them. */
  publishStatus(data: AppData): Promise<void>;
  /** Makes the next `publishStatus` send both again. */
  invalidateStatus(): void;
};

function createStatusNotification(data: AppData, locale: Locale): StatusNotification | null {
  const { statusBarNotif, iconStyle } = data.appSettings;
  if (!statusBarNotif || data.profiles.length === 0) return null;
  const profile = getActiveProfile(data);
  return {
    title: profile?.name ?? NO_ACTIVE_PROFILE,
    body: formatEventsStatus(data, locale),
    color: iconStyle === 'colour' ? (profile?.color ?? null) : null,
    canResumeEvents: canResumeEvents(data),
  };
}

function createHomeScreenSnapshot(data: AppData, locale: Locale): HomeScreenSnapshot {
  const { profiles, appSettings } = data;
  const hasProfiles = profiles.length > 0;
  return {
    theme: appSettings.theme,
    profiles: profiles.map(({ id, name, icon, color }) => ({ id, name, icon, color })),
    listedProfileIds: profiles.filter((profile) => profile.showInActivator).map(({ id }) => id),
    activeProfileId: appSettings.activeProfileId,
    title: getActiveProfile(data)?.name ?? NO_ACTIVE_PROFILE,
    subtitle: hasProfiles ? formatEventsStatus(data, locale) : 'Tap to create a profile',
    emptyListText: hasProfiles
      ? 'Turn on “Show in Activator” for a profile to list it here.'
      : 'No profiles yet. Tap to create one.',
  };
}

export function createStatusPublisher(services: Services): StatusPublisher {
  let sentNotification: StatusNotification | null | undefined;
  let sentSnapshot: HomeScreenSnapshot | undefined;

  async function publishNotification(notification: StatusNotification | null): Promise<void> {
    if (isEqual(notification, sentNotification)) return;
    const isSent = await runPortCall('setStatus', () =>
      services.notifications.setStatus(notification),
    );
    sentNotification = isSent ? notification : undefined;
  }

  async function publishSnapshot(snapshot: HomeScreenSnapshot): Promise<void> {
    if (isEqual(snapshot, sentSnapshot)) return;
    const isSent = await runPortCall('updateSnapshot', () =>
      services.homeScreen.updateSnapshot(snapshot),
    );
    sentSnapshot = isSent ? snapshot : undefined;
  }

  return {
    async publishStatus(data) {
      const locale = services.getLocale();
      await Promise.all([
        publishNotification(createStatusNotification(data, locale)),
        publishSnapshot(createHomeScreenSnapshot(data, locale)),
      ]);
    },
    invalidateStatus() {
      sentNotification = undefined;
      sentSnapshot = undefined;
    },
  };
}
