import type { PermissionId } from '@/ports/permissions';

import { formatNames } from './list-text';

type PermissionText = {
  label: string;
  /** Follows "Needs", as in "Needs location access". */
  accessName: string;
  purpose: string;
};

export const PERMISSION_TEXTS: Record<PermissionId, PermissionText> = {
  notifications: {
    label: 'Notifications',
    accessName: 'permission to notify you',
    purpose: 'Shows the active profile, and tells you when a setting needs a tap.',
  },
  batteryExemption: {
    label: 'Unrestricted battery use',
    accessName: 'unrestricted battery use',
    purpose: 'Keeps Android from pausing your events while the screen is off.',
  },
  exactAlarms: {
    label: 'Alarms and reminders',
    accessName: 'permission to set alarms',
    purpose: 'Starts and ends events on the minute. Without it they can be late.',
  },
  doNotDisturb: {
    label: 'Do not disturb',
    accessName: 'Do not disturb access',
    purpose: 'Changes the ringer mode and the ring, notification and system volumes.',
  },
  writeSettings: {
    label: 'System settings',
    accessName: 'system settings access',
    purpose: 'Changes the brightness, screen timeout, rotation and sounds.',
  },
  location: {
    label: 'Location',
    accessName: 'location access',
    purpose: 'Recognises places, Wi-Fi names and mobile cells. Your location stays on this phone.',
  },
  backgroundLocation: {
    label: 'Location in the background',
    accessName: 'background location access',
    purpose: 'Recognises places and networks while Attune is closed. Choose “Allow all the time”.',
  },
  bluetooth: {
    label: 'Nearby devices',
    accessName: 'Bluetooth access',
    purpose: 'Sees which of your Bluetooth devices are connected, and switches Bluetooth.',
  },
  calendar: {
    label: 'Calendar',
    accessName: 'calendar access',
    purpose: 'Reads when your calendar entries start and end.',
  },
  phone: {
    label: 'Phone',
    accessName: 'phone access',
    purpose: 'Notices when a call rings, is answered or is missed.',
  },
  callLog: {
    label: 'Call log',
    accessName: 'call log access',
    purpose: 'Tells who is calling, so that an event can react to certain people.',
  },
  sms: {
    label: 'SMS',
    accessName: 'SMS access',
    purpose: 'Notices incoming text messages. Their text is never stored.',
  },
  notificationListener: {
    label: 'Notification access',
    accessName: 'notification access',
    purpose: 'Notices notifications from other apps. Their text is never stored.',
  },
  usageAccess: {
    label: 'Usage access',
    accessName: 'usage access',
    purpose: 'Sees which app is on the screen.',
  },
  overlay: {
    label: 'Display over other apps',
    accessName: 'permission to open apps',
    purpose: 'Lets a profile open an app while Attune is in the background.',
  },
  deviceAdmin: {
    label: 'Device admin',
    accessName: 'device admin access',
    purpose: 'Lets a profile lock the screen. Attune uses it for nothing else.',
  },
  shizuku: {
    label: 'Shizuku',
    accessName: 'Shizuku',
    purpose: 'A free helper app that lets Attune switch Wi-Fi and other radios without a tap.',
  },
};

/** "Needs phone access and call log access". */
export function formatMissingAccess(ids: readonly PermissionId[]): string {
  return `Needs ${formatNames(ids.map((id) => PERMISSION_TEXTS[id].accessName))}`;
}

/** The dialog that gives the reasons before Android's own prompts. */
export function formatPermissionPrompt(ids: readonly PermissionId[]): {
  title: string;
  message: string;
} {
  const texts = ids.map((id) => PERMISSION_TEXTS[id]);
  const [firstText] = texts;
  if (firstText && texts.length === 1) {
    return { title: `Attune needs ${firstText.accessName}`, message: firstText.purpose };
  }
  return {
    title: `Attune needs ${texts.length} permissions`,
    message: texts.map(({ label, purpose }) => `${label}: ${purpose}`).join('\n\n'),
  };
}
