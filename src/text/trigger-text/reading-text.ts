import pick from 'lodash/pick';

import { getDistanceM } from '@/domain/triggers/location';
import type { Reading, SourceType } from '@/domain/triggers/source-state';
import type { TriggerParams } from '@/domain/triggers/trigger';

import { formatNames } from '../list-text';
import { findCatalogName, type TriggerTextContext } from './context';
import { ACCESSORY_NAMES, formatDistance, listRadioStates, POSITION_NAMES } from './value-text';

/** `isConditionMet` is the trigger's result before negation. */
type ReadingContext = TriggerTextContext & { isConditionMet: boolean };

type ReadingFormatters = {
  [Type in SourceType]: (
    reading: Reading<Type>,
    params: TriggerParams<Type>,
    context: ReadingContext,
  ) => string;
};

const CALL_STATE_TEXTS = { idle: 'no call', ringing: 'a call is ringing', active: 'in a call' };

/** No formatter uses the text of a message, a notification or a calendar entry. */
const READING_FORMATTERS: ReadingFormatters = {
  calendar: (_reading, _params, { isConditionMet }) =>
    isConditionMet ? 'an entry is under way' : 'no such entry in the next 7 days',
  battery: ({ levelPct, isCharging }) =>
    `battery at ${levelPct}%, ${isCharging ? 'charging' : 'not charging'}`,
  call({ callState }, params, { isConditionMet }) {
    if (params.callState === 'missed') return 'no such missed call lately';
    const isOtherCaller = callState === params.callState && !isConditionMet;
    return CALL_STATE_TEXTS[callState] + (isOtherCaller ? ', but with another number' : '');
  },
  accessory: ({ accessories }) =>
    `${formatNames(accessories.map((accessory) => ACCESSORY_NAMES[accessory])) || 'nothing'} connected`,
  wifi({ connectedSsid, nearbySsids }, { mode }) {
    if (mode !== 'nearby') return connectedSsid ? `connected to ${connectedSsid}` : 'not connected';
    const ssids = new Set([connectedSsid ?? [], nearbySsids ?? []].flat());
    return `near ${formatNames([...ssids]) || 'no network'}`;
  },
  screen: ({ isOn, isLocked }) =>
    isOn ? `screen on and ${isLocked ? 'locked' : 'unlocked'}` : 'screen off',
  bluetooth({ connectedAddresses }, _params, { bluetoothDevices }) {
    const names = connectedAddresses.map(
      (address) => findCatalogName(address, bluetoothDevices) ?? 'an unnamed device',
    );
    return names.length > 0 ? `connected to ${formatNames(names)}` : 'no device connected';
  },
  sms: () => 'no such message lately',
  notification: (_reading, _params, { isConditionMet }) =>
    `${isConditionMet ? 'such a' : 'no such'} notification is showing`,
  application: ({ foregroundAppId }, _params, { apps }) =>
    foregroundAppId
      ? `using ${findCatalogName(foregroundAppId, apps) ?? 'another app'}`
      : 'no app is open',
  location: (reading, params, { locale }) =>
    `${formatDistance(getDistanceM(params, reading), locale)} away`,
  orientation: ({ position }) => `phone ${POSITION_NAMES[position]}`,
  cell({ cellId }, _params, { isConditionMet }) {
    if (cellId === null) return 'no mobile signal';
    return isConditionMet ? 'in a saved cell' : 'in another cell';
  },
  nfc(_reading, { durationSec }, { isConditionMet }) {
    if (durationSec !== null) return 'not scanned lately';
    return `switched ${isConditionMet ? 'on' : 'off'} until the next scan`;
  },
  radio: (reading, { radioStates }) =>
    listRadioStates(pick(reading, Object.keys(radioStates))).join(', '),
  alarm: ({ nextAlarmAt }) => (nextAlarmAt ? 'no alarm in the next 7 days' : 'no alarm is set'),
};

/** What a source reports, for use inside a sentence: "connected to Cafe". */
export function formatReading<Type extends SourceType>(
  { type, params }: { type: Type; params: TriggerParams<Type> },
  reading: Reading<Type>,
  context: ReadingContext,
): string {
  return READING_FORMATTERS[type](reading, params, context);
}
