import { SECOND_MS } from '@/domain/timestamps';
import { isListedOrAny } from '@/domain/triggers/filters';

import { createAnswer, NO_ANSWER, type Snapshot, type SourceAdapter } from '../source-adapter';
import { getStartupResult } from '../startup-period';

/** An audio device's profiles connect within this time after its link. */
const PROFILE_CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

type PairedDevice = NonNullable<Snapshot<'bluetooth'>['pairedDevices']>[number];

/**
 * An old link to an audio device with no connected profile is a lost disconnect broadcast. Android
 * cannot list the connections of other kinds of device, so their broadcasts decide.
 */
function isConnected({ isAudioDevice, hasConnectedProfile, linkAgeMs }: PairedDevice): boolean {
  if (hasConnectedProfile) return true;
  if (linkAgeMs === null) return false;
  return !isAudioDevice || linkAgeMs < PROFILE_CONNECTION_TIMEOUT_MS;
}

export const bluetoothAdapter: SourceAdapter<'bluetooth'> = {
  convertSnapshot({ pairedDevices, timeSinceStartupMs }, params) {
    if (pairedDevices === null) return NO_ANSWER;

    const connectedAddresses = pairedDevices
      .filter(isConnected)
      .map(({ address }) => address)
      .sort();
    const listedAddresses = params.flatMap(({ addresses }) => addresses);
    // After a boot, a watch can reconnect well before the car that a trigger waits for.
    const hasAwaitedDevice = connectedAddresses.some((address) =>
      isListedOrAny(listedAddresses, address),
    );
    const startupResult = hasAwaitedDevice ? null : getStartupResult(timeSinceStartupMs);
    return startupResult ?? createAnswer({ connectedAddresses });
  },
};
