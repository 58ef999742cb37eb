import { createUnwritableHandler, type Device, type SettingHandler } from './setting-handler';
import { waitUntil } from './wait-until';

const CONNECTION_TIMEOUT_MS = 8000;

// Manufacturers choose the interface names, so an unknown one leaves the hotspot's state unknown.
const HOTSPOT_INTERFACE = /^(wlan|swlan|softap|ap)/;
const CABLE_OR_BLUETOOTH_INTERFACE = /^(rndis|ncm|usb|eth|bt-pan)/;

/** No public API or shell command starts a hotspot that shares the internet connection. */
export function createHotspotHandler({ native, hardware }: Device): SettingHandler<boolean> {
  if (!hardware.includes('wifi')) return createUnwritableHandler('unsupported');

  async function readValue(): Promise<boolean | undefined> {
    const names = await native.getTetheredInterfaces();
    if (names === null) return undefined;
    if (names.some((name) => HOTSPOT_INTERFACE.test(name))) return true;
    return names.every((name) => CABLE_OR_BLUETOOTH_INTERFACE.test(name)) ? false : undefined;
  }

  return {
    ...createUnwritableHandler('requiresUserAction'),
    isInEffect: async (isOn) => (await readValue()) === isOn,
    readValue,
  };
}

export function createConnectSsidHandler(device: Device): SettingHandler<string> {
  const { native, apiLevel, hardware } = device;
  if (!hardware.includes('wifi')) return createUnwritableHandler('unsupported');

  /** Android quotes a real name, unlike "<unknown ssid>" and names that are not UTF-8. */
  const readValue = async (): Promise<string | undefined> =>
    (await native.getConnectedSsid())?.match(/^"(.+)"$/)?.[1];
  const isInEffect = async (ssid: string): Promise<boolean> => (await readValue()) === ssid;

  // From API 29 an app can neither list nor join the saved networks.
  if (apiLevel >= 29)
    return { ...createUnwritableHandler('requiresUserAction'), isInEffect, readValue };

  return {
    isInEffect,
    readValue,
    async writeValue(ssid) {
      if (!(await native.connectToSavedNetwork(`"${ssid}"`))) return 'requiresUserAction';
      const isConnected = await waitUntil(native, CONNECTION_TIMEOUT_MS, () => isInEffect(ssid));
      return isConnected ? 'ok' : 'failed';
    },
  };
}
