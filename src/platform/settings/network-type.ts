import type { NetworkType } from '@/domain/settings/profile-settings';

import { isShizukuReady } from '../permissions/shizuku';
import { createUnwritableHandler, type Device, type SettingHandler } from './setting-handler';

/** One write runs up to three commands within the engine's timeout of 10 s. */
const SHELL_TIMEOUT_MS = 3000;

const ALL_GENERATIONS_MASK = '11011111101111111111';

/** Binary `NETWORK_TYPE_BITMASK_*` sets. Each includes the older generations, to keep service. */
const NETWORK_MASKS: Record<NetworkType, string> = {
  '2g': '1000000000000011',
  '3g': '11110101111111111',
  '4g': '1011111101111111111',
  '5g': ALL_GENERATIONS_MASK,
  auto: ALL_GENERATIONS_MASK,
};

/** One technology that identifies each generation, oldest first. */
const GENERATIONS: { technology: string; networkType: NetworkType }[] = [
  { technology: 'GSM', networkType: '2g' },
  { technology: 'UMTS', networkType: '3g' },
  { technology: 'LTE', networkType: '4g' },
  { technology: 'NR', networkType: 'auto' },
];

/** Parses "GPRS|EDGE|UMTS|…". A set with a gap, such as LTE only, has no `NetworkType`. */
function parseNetworkType(output: string): NetworkType | undefined {
  const technologies = output.trim().split('|');
  const allowed = GENERATIONS.filter(({ technology }) => technologies.includes(technology));
  const hasGap = allowed.some((generation, index) => generation !== GENERATIONS[index]);
  return hasGap ? undefined : allowed.at(-1)?.networkType;
}

export function createNetworkTypeHandler(device: Device): SettingHandler<NetworkType> {
  const { native, apiLevel, hardware } = device;
  if (!hardware.includes('telephony')) return createUnwritableHandler('unsupported');
  if (apiLevel < 31) return createUnwritableHandler('requiresUserAction');

  /** Resolves to the output for the mobile-data SIM, or to null when the command fails. */
  async function runPhoneCommand(command: string, ...args: string[]): Promise<string | null> {
    const slotIndex = await native.getDataSlotIndex();
    if (slotIndex === null || !(await isShizukuReady(native))) return null;
    const argv = ['cmd', 'phone', command, '-s', String(slotIndex), ...args];
    const result = await native.runShellCommand(argv, SHELL_TIMEOUT_MS);
    return result?.exitCode === 0 ? result.output : null;
  }

  async function readValue(): Promise<NetworkType | undefined> {
    const output = await runPhoneCommand('get-allowed-network-types-for-users');
    return output === null ? undefined : parseNetworkType(output);
  }

  async function isInEffect(networkType: NetworkType): Promise<boolean> {
    const currentType = await readValue();
    return currentType !== undefined && NETWORK_MASKS[currentType] === NETWORK_MASKS[networkType];
  }

  return {
    getSupport: async () => ((await isShizukuReady(native)) ? 'ok' : 'requiresUserAction'),
    isInEffect,
    // The first command of a process can spend its timeout on starting the shell service.
    readValue: async () => (await readValue()) ?? readValue(),
    async writeValue(networkType) {
      await runPhoneCommand('set-allowed-network-types-for-users', NETWORK_MASKS[networkType]);
      return (await isInEffect(networkType)) ? 'ok' : 'requiresUserAction';
    },
  };
}
