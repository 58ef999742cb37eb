import { calendarTrigger } from '@/domain/triggers/calendar';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';

import type { TriggerSeed } from '../dev/fakes/seed-data';
import { SAMPLE_NFC_TAGS } from '../dev/sample-catalogs';
import { expect, test } from './support/fixtures';
import { getSource, openSimulator } from './support/simulator-page';

const SOURCE_CASES: { trigger: TriggerSeed; control: string }[] = [
  { trigger: { type: 'wifi', params: { ssids: ['Lab'], mode: 'connected' } }, control: 'Lab' },
  { trigger: { type: 'bluetooth', params: { addresses: [] } }, control: 'Car stereo' },
  { trigger: { type: 'accessory', params: { accessories: ['carDock'] } }, control: 'Car dock' },
  { trigger: { type: 'cell', params: { cellIds: ['1-2-3'] } }, control: '1-2-3' },
  {
    trigger: { type: 'radio', params: { radioStates: { airplane: true } } },
    control: 'Airplane mode',
  },
  { trigger: { type: 'screen', params: { screenState: 'off' } }, control: 'Screen on' },
  { trigger: { type: 'orientation', params: { positions: ['faceDown'] } }, control: 'Face down' },
  { trigger: { type: 'application', params: { appIds: ['com.android.maps'] } }, control: 'Maps' },
  {
    trigger: { type: 'location', params: { lat: 48, lon: 11, radiusM: 100, label: 'Gym' } },
    control: 'Gym',
  },
  { trigger: { type: 'calendar', params: calendarTrigger.defaultParams }, control: 'Add to Work' },
  { trigger: { type: 'alarm', params: { leadSec: 86_400, durationSec: 0 } }, control: 'Set alarm' },
  {
    trigger: { type: 'call', params: { callState: 'missed', phoneNumbers: [], durationSec: 60 } },
    control: 'Miss a call',
  },
  {
    trigger: {
      type: 'sms',
      params: { phoneNumbers: [], textContains: 'call back', durationSec: 60 },
    },
    control: 'Receive message',
  },
  {
    trigger: { type: 'notification', params: { appIds: [], textContains: '' } },
    control: 'Post notification',
  },
  {
    trigger: { type: 'nfc', params: { tagIds: [SAMPLE_NFC_TAGS[0]!.id], durationSec: 60 } },
    control: 'Scan desk tag',
  },
];

test("each source's control starts the event that reads it", async ({ page, app }) => {
  const events = SOURCE_CASES.map(({ trigger }) => ({ id: trigger.type, triggers: [trigger] }));
  await openSimulator(app, { seed: { events } });
  for (const [index, { trigger, control }] of SOURCE_CASES.entries()) {
    const getEventState = async () => (await app.getData()).events[index]?.state;
    expect(await getEventState(), trigger.type).toBe('waiting');
    await getSource(page, TRIGGER_TYPE_TEXTS[trigger.type].label)
      .getByText(control, { exact: true })
      .first()
      .click();
    expect(await getEventState(), trigger.type).toBe('running');
  }
});
