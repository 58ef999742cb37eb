import { createSwitchHandler, type Device, type SettingHandler } from './setting-handler';

/** An app can suppress the lock screen only while it has no PIN, pattern or password. */
export function createLockscreenHandler({ native }: Device): SettingHandler<boolean> {
  async function readValue(): Promise<boolean> {
    const { isSecure, isEnabled } = await native.getLockscreenState();
    return isSecure || isEnabled;
  }

  return {
    ...createSwitchHandler(readValue, (isEnabled) => native.setLockscreenEnabled(isEnabled)),
    getSupport: async () => ((await native.getLockscreenState()).isSecure ? 'unsupported' : 'ok'),
    isInEffect: async (isEnabled) => (await readValue()) === isEnabled,
  };
}

export function createLockDeviceHandler({ native }: Device): SettingHandler<boolean> {
  return {
    isInEffect: (shouldLock) => Promise.resolve(!shouldLock),
    async writeValue() {
      await native.lockDevice();
      return 'ok';
    },
  };
}
