import pick from 'lodash/pick';

import { RADIOS } from '@/domain/triggers/radio';

import type { PhoneState, PhoneStore } from '../fakes/phone-state';

const DISCONNECTED_READINGS = {
  wifi: { connectedSsid: null, nearbySsids: [] },
  bluetooth: { connectedAddresses: [] },
};

type ReadingChanges = Pick<PhoneState, 'readings' | 'suspendedReadings'>;

function getReadingChanges(state: PhoneState, previous: PhoneState): ReadingChanges {
  const { deviceValues } = state;
  let { readings, suspendedReadings } = state;

  if (
    readings.radio &&
    RADIOS.some((radio) => deviceValues[radio] !== previous.deviceValues[radio])
  ) {
    readings = { ...readings, radio: pick(deviceValues, RADIOS) };
  }
  for (const radio of ['wifi', 'bluetooth'] as const) {
    if (!readings[radio] || deviceValues[radio] === previous.deviceValues[radio]) continue;
    if (deviceValues[radio]) {
      readings = { ...readings, [radio]: suspendedReadings[radio] ?? readings[radio] };
    } else {
      suspendedReadings = { ...suspendedReadings, [radio]: readings[radio] };
      readings = { ...readings, [radio]: DISCONNECTED_READINGS[radio] };
    }
  }
  const { connectSsid } = deviceValues;
  if (
    readings.wifi &&
    deviceValues.wifi &&
    connectSsid &&
    connectSsid !== previous.deviceValues.connectSsid
  ) {
    readings = { ...readings, wifi: { ...readings.wifi, connectedSsid: connectSsid } };
  }
  return { readings, suspendedReadings };
}

/** Makes the radio, Wi-Fi and Bluetooth readings follow the radios' device values. */
export function connectRadioFeedback({ subscribe, updateState }: PhoneStore): void {
  subscribe((state, previous) => {
    const changes = getReadingChanges(state, previous);
    if (changes.readings !== state.readings) updateState(changes);
  });
}
