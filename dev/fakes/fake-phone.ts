import type { SettingWrite } from '@/domain/settings/setting-values';
import type { Reading, SourceType } from '@/domain/triggers/source-state';
import { createEngine } from '@/engine/create-engine';
import type { Engine } from '@/engine/engine-types';
import type { Services } from '@/ports/services';

import { createFakeCatalogs } from './fake-catalogs';
import { createFakeDeviceSettings } from './fake-device-settings';
import { createFakeOutputs } from './fake-outputs';
import { createFakePermissions } from './fake-permissions';
import { createFakeStorage } from './fake-storage';
import { createFakeTriggerSource } from './fake-trigger-source';
import { createPhoneStore, type PhoneState, type PhoneStore } from './phone-state';

type FakePhoneOptions = {
  state?: Partial<PhoneState>;
  /** The clock to which `clockOffsetMs` is added. By default it stands still at 0. */
  getBaseMs?: () => number;
  /** Replaces fakes, for example with storage that persists or with dialogs that answer. */
  services?: Partial<Services>;
};

/** The real engine on fake services. Each action resolves once the engine is idle. */
export type FakePhone = PhoneStore & {
  services: Services;
  /** The engine of the present process; `restartProcess` replaces it. */
  engine: Engine;
  /** The successful `DeviceSettings.apply` calls, in order. */
  writes: SettingWrite[];
  subscribedTypes: SourceType[];
  startApp: () => Promise<void>;
  changeState: (changes: Partial<PhoneState>) => Promise<void>;
  setReading: <Type extends SourceType>(type: Type, reading: Reading<Type> | null) => Promise<void>;
  /** Moves the clock to `atMs`, and fires each alarm on the way at its exact time. */
  advanceClock: (atMs: number) => Promise<void>;
  /** Drops the app's memory. With `atMs`, the phone was off until then and no alarm fired. */
  restartProcess: (atMs?: number) => Promise<void>;
};

const cancelDialog = (): Promise<null> => Promise.resolve(null);

export function createFakePhone(options: FakePhoneOptions = {}): FakePhone {
  const { getBaseMs = () => 0 } = options;
  const store = createPhoneStore(options.state ?? {});
  const writes: SettingWrite[] = [];
  const subscribedTypes: SourceType[] = [];
  const getNowMs = (): number => getBaseMs() + store.getState().clockOffsetMs;
  const setClock = (atMs: number): void => store.updateState({ clockOffsetMs: atMs - getBaseMs() });

  const services: Services = {
    ...createFakeOutputs(store),
    catalogs: createFakeCatalogs(store),
    clock: { getNowMs },
    deviceSettings: createFakeDeviceSettings(store, writes),
    permissions: createFakePermissions(store),
    storage: createFakeStorage(),
    triggerSource: createFakeTriggerSource(store, subscribedTypes),
    files: {
      pickFile: cancelDialog,
      saveFile: () => Promise.resolve(false),
      shareFile: () => Promise.resolve(),
    },
    pickers: {
      pickTime: cancelDialog,
      pickSound: cancelDialog,
      pickContact: cancelDialog,
      pickImage: cancelDialog,
      scanNfcTag: cancelDialog,
    },
    haptics: { playHaptic: () => undefined },
    createId: () => crypto.randomUUID(),
    getLocale: () => store.getState().locale,
    ...options.services,
  };

  const phone: FakePhone = {
    ...store,
    services,
    engine: createEngine(services),
    writes,
    subscribedTypes,

    async startApp() {
      await phone.engine.start();
      await phone.engine.waitUntilIdle();
    },

    changeState(changes) {
      store.updateState(changes);
      return phone.engine.waitUntilIdle();
    },

    setReading: (type, reading) =>
      phone.changeState({ readings: { ...store.getState().readings, [type]: reading } }),

    async advanceClock(atMs) {
      await phone.engine.waitUntilIdle();
      const { alarmMs, isAlarmArmed } = store.getState();
      if (!isAlarmArmed || alarmMs === null || alarmMs > atMs) {
        if (atMs > getNowMs()) setClock(atMs);
        return;
      }
      if (alarmMs > getNowMs()) setClock(alarmMs);
      store.updateState({ isAlarmArmed: false });
      await phone.engine.handleAlarm();
      return phone.advanceClock(atMs);
    },

    restartProcess(atMs) {
      phone.engine.stop();
      if (atMs !== undefined) {
        setClock(atMs);
        store.updateState({ isAlarmArmed: false });
      }
      phone.engine = createEngine(services);
      return phone.startApp();
    },
  };
  return phone;
}
