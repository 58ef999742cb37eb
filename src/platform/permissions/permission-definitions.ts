import type { PermissionId } from '@/ports/permissions';

import type {
  Hardware,
  IntentDescription,
  SpecialAccess,
} from '../../../modules/attune-device/src/settings-module';

type Availability = { minApiLevel?: number; hardware?: Hardware };

/** Granted in a system prompt. */
type RuntimePermission = { kind: 'runtime'; names: string[] };

/** Granted on one of the system screens that `listScreens` returns. */
type ScreenPermission = {
  kind: 'screen';
  access: SpecialAccess;
  listScreens: (packageName: string) => IntentDescription[];
};

type PermissionDefinition = Availability &
  (RuntimePermission | ScreenPermission | { kind: 'deviceAdmin' } | { kind: 'shizuku' });

const LISTENER_CLASS = 'app.attune.device.sources.AttuneNotificationListener';

function defineRuntimePermission(...names: string[]): RuntimePermission {
  return { kind: 'runtime', names: names.map((name) => `android.permission.${name}`) };
}

/** Opens `action` on this app's own page where the device has one, and else on the app list. */
function defineScreenPermission(access: SpecialAccess, action: string): ScreenPermission {
  return {
    kind: 'screen',
    access,
    listScreens: (packageName) => [{ action, data: `package:${packageName}` }, { action }],
  };
}

export const POST_NOTIFICATIONS = defineRuntimePermission('POST_NOTIFICATIONS');

export const PERMISSION_DEFINITIONS: Record<PermissionId, PermissionDefinition> = {
  // The owner can block notifications on every API level, not only through the prompt of 33+.
  notifications: {
    kind: 'screen',
    access: 'notifications',
    listScreens: (packageName) => [
      {
        action: 'android.settings.APP_NOTIFICATION_SETTINGS',
        extras: { 'android.provider.extra.APP_PACKAGE': packageName },
      },
    ],
  },
  batteryExemption: {
    kind: 'screen',
    access: 'batteryExemption',
    listScreens: (packageName) => [
      {
        action: 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
        data: `package:${packageName}`,
      },
      { action: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS' },
    ],
  },
  exactAlarms: {
    ...defineScreenPermission('exactAlarms', 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    minApiLevel: 31,
  },
  doNotDisturb: {
    kind: 'screen',
    access: 'doNotDisturb',
    listScreens: () => [{ action: 'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS' }],
  },
  writeSettings: defineScreenPermission(
    'writeSettings',
    'android.settings.action.MANAGE_WRITE_SETTINGS',
  ),
  location: defineRuntimePermission('ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'),
  backgroundLocation: { ...defineRuntimePermission('ACCESS_BACKGROUND_LOCATION'), minApiLevel: 29 },
  bluetooth: {
    ...defineRuntimePermission('BLUETOOTH_CONNECT'),
    minApiLevel: 31,
    hardware: 'bluetooth',
  },
  calendar: defineRuntimePermission('READ_CALENDAR'),
  phone: { ...defineRuntimePermission('READ_PHONE_STATE'), hardware: 'telephony' },
  callLog: { ...defineRuntimePermission('READ_CALL_LOG'), minApiLevel: 28, hardware: 'telephony' },
  sms: { ...defineRuntimePermission('RECEIVE_SMS'), hardware: 'telephony' },
  notificationListener: {
    kind: 'screen',
    access: 'notificationListener',
    listScreens: (packageName) => [
      {
        action: 'android.settings.NOTIFICATION_LISTENER_DETAIL_SETTINGS',
        extras: {
          'android.provider.extra.NOTIFICATION_LISTENER_COMPONENT_NAME': `${packageName}/${LISTENER_CLASS}`,
        },
      },
      { action: 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS' },
    ],
  },
  usageAccess: defineScreenPermission('usageAccess', 'android.settings.USAGE_ACCESS_SETTINGS'),
  overlay: {
    ...defineScreenPermission('overlay', 'android.settings.action.MANAGE_OVERLAY_PERMISSION'),
    minApiLevel: 29,
  },
  deviceAdmin: { kind: 'deviceAdmin' },
  shizuku: { kind: 'shizuku' },
};
