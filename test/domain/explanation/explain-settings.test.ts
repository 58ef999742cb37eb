import * as fc from 'fast-check';

import { explainSettings } from '@/domain/explanation/explain-settings';
import { getLayerSettings } from '@/domain/layers/layer-context';
import type { SettingKey } from '@/domain/settings/setting-values';
import { formatOrigin, formatSettingNote } from '@/text/origin-text';

import type { FakePhone } from '../../../dev/fakes/fake-phone';
import type { EventSeed } from '../../../dev/fakes/seed-data';
import {
  PROPERTY_OPTIONS,
  runStep,
  setupArbitrary,
  startRandomPhone,
  stepArbitrary,
} from '../../support/arbitraries';
import {
  changeByHand,
  chooseProfile,
  createWindow,
  getData,
  getDeviceValues,
  getTimeMs,
  startPhone,
} from '../../support/phone';

function createRunningEvent(id: string, startProfileId: string, priority = 0): EventSeed {
  return { id, startProfileId, priority, triggers: [createWindow('07:00', '17:00')] };
}

function explainSetting(phone: FakePhone, key: SettingKey) {
  for (const { origin, settings } of explainSettings(getData(phone), getDeviceValues(phone))) {
    const setting = settings.find((candidate) => candidate.key === key);
    if (setting) return { ...formatOrigin(origin), note: formatSettingNote(setting) };
  }
  return undefined;
}

test('a setting names its event and each value that it outranks', async () => {
  const phone = await startPhone({
    events: [createRunningEvent('Office', 'work'), createRunningEvent('Meetings', 'meeting', 2)],
  });
  expect(explainSetting(phone, 'ringerMode')).toEqual({
    title: 'meeting',
    subtitle: 'Meetings is running · Priority 2',
    note: 'Outranks Vibrate from work (Office) and Ring from home',
  });
});

test('an outranked profile is named once, although two layers hold it', async () => {
  const phone = await startPhone({
    events: [createRunningEvent('At home', 'home'), createRunningEvent('Office', 'work', 2)],
  });
  expect(explainSetting(phone, 'ringerMode')?.note).toBe('Outranks Ring from home (At home)');
});

test('a setting that the active profile lacks comes from the lower event', async () => {
  const phone = await startPhone({
    events: [createRunningEvent('Battery', 'saver'), createRunningEvent('Meetings', 'meeting', 2)],
  });
  expect(explainSetting(phone, 'brightness')?.title).toBe('saver');
});

test('a chosen profile that was folded into the base layer still explains its settings', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night');
  expect(explainSetting(phone, 'brightness')?.title).toBe('night');
});

test('a merged layer does not credit an earlier choice to the last profile', async () => {
  const phone = await startPhone({ events: [createRunningEvent('Office', 'work')] });
  await chooseProfile(phone, 'saver');
  await chooseProfile(phone, 'meeting');
  expect(explainSetting(phone, 'brightness')?.title).toBe('An earlier profile');
});

test('a value that an earlier choice left on the device names that profile', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night');
  await chooseProfile(phone, 'saver');
  expect(explainSetting(phone, 'ringerMode')?.title).toBe('night');
});

test('a leftover value that was changed by hand is not listed', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'night');
  await chooseProfile(phone, 'saver');
  await changeByHand(phone, { ringerMode: 'ring' });
  expect(explainSetting(phone, 'ringerMode')).toBeUndefined();
});

test('an undone event is not credited with a value that the device had before', async () => {
  const phone = await startPhone({
    events: [{ ...createRunningEvent('Battery', 'saver'), undoPrevious: true }],
    state: { deviceValues: { brightness: 15 } },
  });
  await phone.advanceClock(getTimeMs('18:00'));
  expect(explainSetting(phone, 'brightness')).toBeUndefined();
});

test('a paused event is named as paused', async () => {
  const phone = await startPhone({ events: [createRunningEvent('Office', 'work')] });
  await chooseProfile(phone, 'saver');
  expect(explainSetting(phone, 'ringerMode')?.subtitle).toBe('Office is paused');
});

test('a value changed by hand is shown as changed', async () => {
  const phone = await startPhone({ events: [createRunningEvent('Office', 'work')] });
  await changeByHand(phone, { ringerMode: 'silent' });
  expect(explainSetting(phone, 'ringerMode')?.note).toBe('The phone now has Silent');
});

test('a level that the device rounded is not shown as changed', async () => {
  const phone = await startPhone();
  await chooseProfile(phone, 'loud');
  await changeByHand(phone, { 'volumes.ring': 93 });
  expect(explainSetting(phone, 'volumes.ring')).toMatchObject({ title: 'loud', note: undefined });
});

test('a skipped setting is not listed as in force', async () => {
  const phone = await startPhone({ state: { deniedSettings: ['brightness'] } });
  await chooseProfile(phone, 'night');
  expect(explainSetting(phone, 'brightness')).toBeUndefined();
});

test('a named profile always sets the value, and a running event’s value is on the device', async () => {
  await fc.assert(
    fc.asyncProperty(setupArbitrary, fc.array(stepArbitrary), async (setup, steps) => {
      const phone = await startRandomPhone(setup);
      for (const step of steps) await runStep(phone, step);
      const data = getData(phone);

      for (const { origin, settings } of explainSettings(data, getDeviceValues(phone))) {
        for (const { key, value } of settings) {
          if (origin.profile) {
            expect(getLayerSettings(origin.profile.id, data.profiles)[key]).toBe(value);
          }
          if (origin.kind === 'event' && origin.event.state === 'running') {
            expect(getDeviceValues(phone)[key]).toBe(value);
          }
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});
