import type { Radio } from '@/domain/triggers/radio';

import type { Hardware } from '../../../modules/attune-device/src/settings-module';
import { listSettingPermissions } from '../permissions/required-permissions';
import { isShizukuReady } from '../permissions/shizuku';
import { listRadioCommands } from './radio-commands';
import { createUnwritableHandler, type Device, type SettingHandler } from './setting-handler';
import { waitUntil } from './wait-until';

// One write must end within the engine's timeout of 10 s.
const TRANSITION_TIMEOUT_MS = 1500;
const SHELL_TIMEOUT_MS = 4000;
const READ_BACK_TIMEOUT_MS = 4000;

const REQUIRED_HARDWARE: Record<Radio, Hardware | null> = {
  airplane: null,
  mobileData: 'telephony',
  wifi: 'wifi',
  bluetooth: 'bluetooth',
  gps: 'location',
  nfc: 'nfc',
};

/** Asks Android to switch a radio, and resolves to false when it refuses. */
type RadioSwitch = (isOn: boolean) => Promise<boolean>;

async function switchThroughShell(device: Device, radio: Radio, isOn: boolean): Promise<boolean> {
  for (const argv of listRadioCommands(radio, isOn, device.apiLevel)) {
    const runCommand = () => device.native.runShellCommand(argv, SHELL_TIMEOUT_MS);
    // The first command of a process can spend its timeout on starting the shell service.
    const result = (await runCommand()) ?? (await runCommand());
    // Two timeouts leave no time for the fallback.
    if (result === null) return false;
    if (result.exitCode === 0) return true;
  }
  return false;
}

/** Resolves to null when only the owner can switch `radio`. */
async function findSwitch(device: Device, radio: Radio): Promise<RadioSwitch | null> {
  const { native, apiLevel } = device;
  if (listSettingPermissions(radio, apiLevel).includes('shizuku')) {
    const isReady = await isShizukuReady(native);
    return isReady ? (isOn) => switchThroughShell(device, radio, isOn) : null;
  }
  if (radio === 'wifi') return (isOn) => native.setWifiEnabled(isOn);
  if (radio === 'bluetooth') return (isOn) => native.setBluetoothEnabled(isOn);
  return null;
}

export function createRadioHandler(device: Device, radio: Radio): SettingHandler<boolean> {
  const { native, hardware } = device;
  const requiredHardware = REQUIRED_HARDWARE[radio];
  if (requiredHardware && !hardware.includes(requiredHardware)) {
    return createUnwritableHandler('unsupported');
  }

  const readValue = async (): Promise<boolean | undefined> =>
    (await native.getRadioStates())[radio];

  /** A radio has no state while it is turning on or off. */
  async function readSettledState(): Promise<boolean | undefined> {
    await waitUntil(native, TRANSITION_TIMEOUT_MS, async () => (await readValue()) !== undefined);
    return readValue();
  }

  return {
    getSupport: async () => ((await findSwitch(device, radio)) ? 'ok' : 'requiresUserAction'),
    isInEffect: async (isOn) => (await readSettledState()) === isOn,
    readValue: readSettledState,

    async writeValue(isOn) {
      const switchRadio = await findSwitch(device, radio);
      if (!switchRadio || !(await switchRadio(isOn))) return 'requiresUserAction';
      if (
        !(await waitUntil(native, READ_BACK_TIMEOUT_MS, async () => (await readValue()) === isOn))
      ) {
        return 'requiresUserAction';
      }
      // Android then switches the other radios, which would overwrite the writes that follow.
      if (radio === 'airplane') await native.sleep(TRANSITION_TIMEOUT_MS);
      return 'ok';
    },
  };
}
