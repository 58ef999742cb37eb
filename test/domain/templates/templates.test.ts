import { createCheckContext } from '@/domain/setup-check/check-context';
import { listFindings } from '@/domain/setup-check/setup-check';
import {
  createTemplateDrafts,
  TEMPLATE_IDS,
  type TemplateId,
  TEMPLATES,
} from '@/domain/templates/templates';
import { TEMPLATE_TEXTS } from '@/text/template-text';

import type { FakePhone } from '../../../dev/fakes/fake-phone';
import { createWindow, getData, getDeviceValues, getTimeMs, startPhone } from '../../support/phone';

function startEmptyPhone() {
  return startPhone({ profiles: [], appSettings: { activeProfileId: null } });
}

function saveTemplate(phone: FakePhone, templateId: TemplateId, id: string = templateId) {
  const ids = { profileId: id, eventId: id, triggerId: id };
  const input = { ...TEMPLATES[templateId].variants[0], ...TEMPLATE_TEXTS[templateId], ...ids };
  const { profile, event } = createTemplateDrafts(templateId, input, getData(phone));
  return phone.engine.saveProfileWithEvent(profile, event);
}

test('all templates together pass the setup check', async () => {
  const phone = await startEmptyPhone();
  for (const id of TEMPLATE_IDS) await saveTemplate(phone, id);

  expect(getData(phone).events).toHaveLength(TEMPLATE_IDS.length);
  expect(listFindings(createCheckContext(getData(phone), () => true))).toEqual([]);
});

test('quiet at work vibrates during office hours only', async () => {
  const phone = await startEmptyPhone();
  await saveTemplate(phone, 'work');

  await phone.advanceClock(getTimeMs('09:00'));
  expect(getDeviceValues(phone).ringerMode).toBe('vibrate');
  await phone.advanceClock(getTimeMs('17:00'));
  expect(getDeviceValues(phone).ringerMode).toBe('ring');
});

test('an event with the default priority that starts at night does not end do not disturb', async () => {
  const arrival = {
    id: 'arrival',
    startProfileId: 'home',
    triggers: [createWindow('23:00', '08:00')],
  };
  const phone = await startPhone({ events: [arrival] });
  await saveTemplate(phone, 'night');

  await phone.advanceClock(getTimeMs('23:30'));
  expect(getDeviceValues(phone).ringerMode).toBe('dnd');
});

test('saving one form twice creates one profile', async () => {
  const phone = await startEmptyPhone();
  await saveTemplate(phone, 'work');
  await saveTemplate(phone, 'work');
  expect(getData(phone).profiles.map(({ name }) => name)).toEqual(['Work']);
});

test('using a template again numbers the new names', async () => {
  const phone = await startEmptyPhone();
  await saveTemplate(phone, 'work');
  await saveTemplate(phone, 'work', 'second');
  expect(getData(phone).events.map(({ name }) => name)).toEqual(['Office hours', 'Office hours 2']);
});
