import { createUnwritableHandler, type Device, type SettingHandler } from './setting-handler';
import { waitUntil } from './wait-until';

const CONNECTION_TIMEOUT_MS = 8000;
const WIFI_AP_STATE_DISABLED = 11;
const WIFI_AP_STATE_ENABLED = 13;

/** No public API or shell command starts a hotspot that shares the internet connection. */
export function createHotspotHandler({ native, hardware }: Device): SettingHandler<boolean> {
  if (!hardware.includes('wifi')) return createUnwritableHandler('unsupported');

  async function read(): Promise<boolean | undefined> {
    const state = await native.getHotspotState();
    if (state === WIFI_AP_STATE_ENABLED) return true;
    return state === WIFI_AP_STATE_DISABLED ? false : undefined;
  }

  return {
    ...createUnwritableHandler('requiresUserAction'),
    isInEffect: async (isOn) => (await read()) === isOn,
    read,
  };
}

export function createConnectSsidHandler(device: Device): SettingHandler<string> {
  const { native, apiLevel, hardware } = device;
  if (!hardware.includes('wifi')) return createUnwritableHandler('unsupported');

  /** Android quotes a real name, unlike "<unknown ssid>" and names that are not UTF-8. */
  const read = async (): Promise<string | undefined> =>
    (await native.getConnectedSsid())?.match(/^"(.+)"$/)?.[1];
  const isInEffect = async (ssid: string): Promise<boolean> => (await read()) === ssid;

  // From API 29 an app can neither list nor join the saved networks.
  if (apiLevel >= 29) return { ...createUnwritableHandler('requiresUserAction'), isInEffect, read };

  return {
    isInEffect,
    read,
    async write(ssid) {
      if (!(await native.connectToSavedNetwork(`"${ssid}"`))) return 'requiresUserAction';
      const isConnected = await waitUntil(native, CONNECTION_TIMEOUT_MS, () => isInEffect(ssid));
      return isConnected ? 'ok' : 'failed';
    },
  };
}
