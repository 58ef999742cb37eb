import type { SettingWrite } from '../settings/setting-values';
import { RADIOS } from '../triggers/radio';
import type { Trigger } from '../triggers/trigger';

const WIFI_OFF: SettingWrite = { key: 'wifi', value: false };
const BLUETOOTH_OFF: SettingWrite = { key: 'bluetooth', value: false };
const LOCATION_OFF: SettingWrite = { key: 'gps', value: false };
const AIRPLANE_ON: SettingWrite = { key: 'airplane', value: true };

/** The setting values under which `trigger` cannot match. */
export function listBlockers(trigger: Trigger): SettingWrite[] {
  // Without an answer from the source, a negated trigger does not match either.
  if (trigger.type === 'location') return [LOCATION_OFF];
  if (trigger.isNegated) return [];

  switch (trigger.type) {
    case 'wifi':
      // Android hides network names while location is off.
      return trigger.params.mode === 'notConnected' ? [] : [WIFI_OFF, LOCATION_OFF];
    case 'bluetooth':
      return [BLUETOOTH_OFF];
    case 'accessory':
      return trigger.params.accessories.every((accessory) => accessory === 'bluetoothAudio')
        ? [BLUETOOTH_OFF]
        : [];
    case 'cell':
      return [LOCATION_OFF, AIRPLANE_ON];
    case 'call':
    case 'sms':
      return [AIRPLANE_ON];
    case 'nfc':
      return [{ key: 'nfc', value: false }];
    case 'radio':
      return RADIOS.flatMap((key) => {
        const isOn = trigger.params.radioStates[key];
        return isOn === undefined ? [] : [{ key, value: !isOn }];
      });
    default:
      return [];
  }
}
