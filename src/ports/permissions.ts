import type { SettingKey } from '@/domain/settings/setting-values';
import type { TriggerType } from '@/domain/triggers/trigger';

import type { Unsubscribe } from './unsubscribe';

export const PERMISSION_IDS = [
  'notifications',
  'batteryExemption',
  'exactAlarms',
  'doNotDisturb',
  'writeSettings',
  'location',
  'backgroundLocation',
  'bluetooth',
  'calendar',
  'phone',
  'callLog',
  'sms',
  'notificationListener',
  'usageAccess',
  'overlay',
  'deviceAdmin',
  'shizuku',
] as const;

export type PermissionId = (typeof PERMISSION_IDS)[number];

/** `notApplicable`: this device or Android version has no such permission. */
export type PermissionStatus = 'granted' | 'denied' | 'notApplicable';
export type PermissionStatuses = Record<PermissionId, PermissionStatus>;

export type ShizukuState = 'notInstalled' | 'notRunning' | 'denied' | 'ready';

export interface Permissions {
  getStatuses(): Promise<PermissionStatuses>;
  getShizukuState(): Promise<ShizukuState>;
  /** Shows the system prompt or screen, and resolves when the owner has returned from it. */
  requestPermission(id: PermissionId): Promise<void>;
  /** Opens Android's battery screen for the app, whatever its status, and resolves on return. */
  openBatteryScreen(): Promise<void>;
  /** The permissions that let this device apply `key` by itself, in the order to request them. */
  listSettingPermissions(key: SettingKey): PermissionId[];
  /** The permissions without which `type` never matches, in the order to request them. */
  listTriggerPermissions(type: TriggerType): PermissionId[];
  /** Calls `listener` when a status changes while the app runs, such as when Shizuku starts. */
  subscribe(listener: () => void): Unsubscribe;
}
