import { runSignalTask } from '@/tasks/signal-task';

import type { SourceSnapshots } from '../../modules/attune-device/src/source-snapshots';
import { createFakePhone } from '../../dev/fakes/fake-phone';
import { storeSeed, type TriggerSeed } from '../../dev/fakes/seed-data';
import { createFakeStorage } from '../../dev/fakes/fake-storage';
import { createSourceDevice } from '../platform/sources/fake-source-device';

const NOW_MS = Date.parse('2027-01-11T09:00:00.000Z');
/** Starting the process takes time, so Kotlin has received the instant before the engine runs. */
const RECEIVED_AT_MS = NOW_MS - 1500;
const CALLER = '+4915100000001';

const SMS_TRIGGER: TriggerSeed = {
  type: 'sms',
  params: { phoneNumbers: [], textContains: 'urgent', durationSec: 300 },
};
const SMS_SNAPSHOTS = {
  sms: {
    occurrences: [{ phoneNumber: CALLER, textParts: ['Urgent: code 4711'], atMs: RECEIVED_AT_MS }],
  },
};

/** Runs the headless task on the real engine and trigger source, neither of which has started. */
async function signalDeadProcess(trigger: TriggerSeed, snapshots: Partial<SourceSnapshots>) {
  const storage = createFakeStorage();
  await storeSeed(storage, {
    profiles: [{ id: 'loud', settings: { volumes: { media: 93 } } }],
    events: [{ id: 'alert', startProfileId: 'loud', triggers: [trigger] }],
  });
  const multiSet = jest.spyOn(storage, 'multiSet');
  const { triggerSource } = createSourceDevice(snapshots);
  const { engine, services, writes } = createFakePhone({
    getBaseMs: () => NOW_MS,
    services: { storage, triggerSource },
  });

  const signal = { type: 'sourceChange', sourceType: trigger.type };
  await runSignalTask({ engine, clock: services.clock, triggerSource }, JSON.stringify(signal));
  return { writes, storedText: JSON.stringify(multiSet.mock.calls) };
}

test.each<[string, TriggerSeed, Partial<SourceSnapshots>]>([
  ['an SMS', SMS_TRIGGER, SMS_SNAPSHOTS],
  [
    'a ringing call',
    { type: 'call', params: { callState: 'ringing', phoneNumbers: [CALLER], durationSec: 0 } },
    {
      call: {
        state: 'RINGING',
        occurrences: [{ state: 'RINGING', phoneNumber: CALLER, atMs: RECEIVED_AT_MS }],
      },
    },
  ],
  [
    'a tag scan',
    { type: 'nfc', params: { tagIds: ['04A1'], durationSec: null } },
    { nfc: { occurrences: [{ tagId: '04A1', atMs: RECEIVED_AT_MS }] } },
  ],
])(
  '%s that starts the process applies its profile before the task ends',
  async (_name, trigger, snapshots) => {
    const { writes } = await signalDeadProcess(trigger, snapshots);

    expect(writes).toEqual([{ key: 'volumes.media', value: 93 }]);
  },
);

test('of a matching SMS, only the time is stored', async () => {
  const { storedText } = await signalDeadProcess(SMS_TRIGGER, SMS_SNAPSHOTS);

  expect(storedText).toContain(new Date(RECEIVED_AT_MS).toISOString());
  expect(storedText).not.toMatch(/code 4711|4915100000001/);
});
