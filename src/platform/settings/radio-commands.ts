import type { Radio } from '@/domain/triggers/radio';

type CommandLister = (isOn: boolean, apiLevel: number) => string[][];

function getVerb(isOn: boolean): string {
  return isOn ? 'enable' : 'disable';
}

function getLocationCommand(isOn: boolean, apiLevel: number): string[] {
  if (apiLevel >= 31) return ['cmd', 'location', 'set-location-enabled', String(isOn)];
  if (apiLevel >= 29) return ['settings', 'put', 'secure', 'location_mode', isOn ? '3' : '0'];
  return ['settings', 'put', 'secure', 'location_providers_allowed', isOn ? '+gps' : '-gps'];
}

const COMMAND_LISTERS: Record<Radio, CommandLister> = {
  airplane: (isOn) => [['cmd', 'connectivity', 'airplane-mode', getVerb(isOn)]],
  mobileData: (isOn) => [
    ['svc', 'data', getVerb(isOn)],
    ['cmd', 'phone', 'data', getVerb(isOn)],
  ],
  wifi: (isOn) => [
    ['svc', 'wifi', getVerb(isOn)],
    ['cmd', 'wifi', 'set-wifi-enabled', `${getVerb(isOn)}d`],
  ],
  bluetooth: (isOn) => [
    ['cmd', 'bluetooth_manager', getVerb(isOn)],
    ['svc', 'bluetooth', getVerb(isOn)],
  ],
  gps: (isOn, apiLevel) => [getLocationCommand(isOn, apiLevel)],
  nfc: (isOn) => [
    ['svc', 'nfc', getVerb(isOn)],
    ['cmd', 'nfc', `${getVerb(isOn)}-nfc`],
  ],
};

/** Lists the argv arrays that switch `radio`; each is a fallback for the one before it. */
export function listRadioCommands(radio: Radio, isOn: boolean, apiLevel: number): string[][] {
  return COMMAND_LISTERS[radio](isOn, apiLevel);
}
