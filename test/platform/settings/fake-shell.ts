import type { RadioName, ShellResult } from '../../../modules/attune-device/src/settings-module';

const RADIOS_BY_ARGUMENT: Record<string, RadioName> = {
  'airplane-mode': 'airplane',
  data: 'mobileData',
  wifi: 'wifi',
  bluetooth: 'bluetooth',
  bluetooth_manager: 'bluetooth',
  location: 'gps',
  location_mode: 'gps',
  location_providers_allowed: 'gps',
  nfc: 'nfc',
};

const ON_ARGUMENTS = ['enable', 'enabled', 'enable-nfc', 'true', '3', '+gps'];

/** Bit n of a mask is the `TelephonyManager.NETWORK_TYPE_*` constant n + 1. */
const TECHNOLOGY_BITS = { GPRS: 0, UMTS: 2, LTE: 12, GSM: 15, LTE_CA: 18, NR: 19 };

type ShellState = { radios: Partial<Record<RadioName, boolean>>; networkMask: string };

export function runFakeCommand(state: ShellState, argv: string[]): ShellResult {
  const lastArgument = argv.at(-1)!;
  if (argv[2] === 'get-allowed-network-types-for-users') {
    const mask = parseInt(state.networkMask, 2);
    const technologies = Object.entries(TECHNOLOGY_BITS).filter(([, bit]) => mask & (1 << bit));
    return { exitCode: 0, output: `${technologies.map(([name]) => name).join('|')}\n` };
  }
  if (argv[2] === 'set-allowed-network-types-for-users') {
    state.networkMask = lastArgument;
    return { exitCode: 0, output: '' };
  }
  const radio = argv.map((argument) => RADIOS_BY_ARGUMENT[argument]).find(Boolean);
  if (!radio) return { exitCode: 127, output: 'Unknown command' };
  state.radios[radio] = ON_ARGUMENTS.includes(lastArgument);
  return { exitCode: 0, output: '' };
}
