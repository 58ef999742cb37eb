import type { SourceType } from '@/domain/triggers/source-state';
import { listTriggerPermissions } from '@/platform/permissions/required-permissions';
import { createTriggerSource } from '@/platform/sources/create-trigger-source';
import { createSourceAdapters } from '@/platform/sources/source-adapters';
import { PERMISSION_IDS, type PermissionId, type PermissionStatuses } from '@/ports/permissions';

import type { SourceSnapshots } from '../../../modules/attune-device/src/source-snapshots';
import type {
  SamplingOptions,
  SourcesModule,
} from '../../../modules/attune-device/src/sources-module';

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The real trigger source on a stand-in for the Kotlin module, with every permission granted. */
export function createSourceDevice(snapshots: Partial<SourceSnapshots> = {}) {
  const runningSources = new Map<SourceType, SamplingOptions>();
  const permissionListeners: (() => void)[] = [];
  const statuses = Object.fromEntries(
    PERMISSION_IDS.map((id) => [id, 'granted']),
  ) as PermissionStatuses;

  const nativeModule = {
    hasHardware: jest.fn(() => Promise.resolve(true)),
    startSource: jest.fn((type: SourceType, options: SamplingOptions) => {
      runningSources.set(type, options);
      return Promise.resolve();
    }),
    stopSource: jest.fn((type: SourceType) => {
      runningSources.delete(type);
      return Promise.resolve();
    }),
    scheduleRefresh: jest.fn(() => Promise.resolve()),
    readSnapshot: jest.fn((type: SourceType) => Promise.resolve(snapshots[type])),
  };
  const permissions = {
    getStatus: jest.fn((id: PermissionId) => Promise.resolve(statuses[id])),
    listTriggerPermissions: (type: SourceType | 'time') => listTriggerPermissions(type, 36),
    subscribe(listener: () => void) {
      permissionListeners.push(listener);
      return () => undefined;
    },
  };
  const libraries = {
    battery: { getBatteryLevelAsync: () => Promise.resolve(1) },
    calendar: { listEvents: () => Promise.resolve([]) },
    location: { getLastKnownPositionAsync: () => Promise.resolve(null) },
  };
  const triggerSource = createTriggerSource(
    nativeModule as SourcesModule,
    createSourceAdapters(libraries, { getNowMs: () => 0 }),
    permissions,
  );

  return {
    triggerSource,
    nativeModule,
    permissions,
    runningSources,
    snapshots,
    statuses,
    emitPermissionChange: () => permissionListeners.forEach((listener) => listener()),
  };
}
