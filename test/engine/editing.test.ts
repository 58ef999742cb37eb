import { createEventDraft, type EventDraft } from '@/domain/events/event';
import { toEventDraft } from '@/domain/events/event-edits';
import { createProfileDraft, type ProfileDraft } from '@/domain/profiles/profile';

import type { FakePhone } from '../../dev/fakes/fake-phone';
import {
  chooseProfile,
  getActiveProfileId,
  getData,
  getDeviceValues,
  getTimeMs,
  OFFICE_EVENT,
  PROFILES,
  startPhone,
} from '../support/phone';

function editProfile(phone: FakePhone, id: string, changes: Partial<ProfileDraft>) {
  const profile = getData(phone).profiles.find((candidate) => candidate.id === id);
  return phone.engine.saveProfile({ ...createProfileDraft(id), name: id, ...profile, ...changes });
}

function editFirstEvent(phone: FakePhone, changes: Partial<EventDraft>) {
  const { events, triggers } = getData(phone);
  return phone.engine.saveEvent({ ...toEventDraft(events[0]!, triggers), ...changes });
}

describe('saving a profile', () => {
  test('writes only the changed settings of the active one', async () => {
    const phone = await startPhone();
    await editProfile(phone, 'home', { settings: { ringerMode: 'ring', brightness: 40 } });
    expect(phone.writes).toEqual([{ key: 'brightness', value: 40 }]);
  });

  test("writes a change in the source of a running event's profile", async () => {
    const profiles = [...PROFILES, { id: 'desk', sourceProfileId: 'work' }];
    const phone = await startPhone({
      profiles,
      events: [{ ...OFFICE_EVENT, startProfileId: 'desk' }],
      time: '10:00',
    });
    await editProfile(phone, 'work', { settings: { ringerMode: 'silent' } });
    expect(getDeviceValues(phone).ringerMode).toBe('silent');
  });

  test("writes nothing for a paused event's profile", async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await chooseProfile(phone, 'saver');
    await editProfile(phone, 'work', { settings: { ringerMode: 'silent' } });
    expect(getDeviceValues(phone).ringerMode).toBe('vibrate');
  });

  test("writes a change in a paused event's profile when the event resumes", async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await chooseProfile(phone, 'saver');
    await editProfile(phone, 'work', { settings: { ringerMode: 'silent' } });
    await phone.engine.resumeEvents();
    expect(getDeviceValues(phone).ringerMode).toBe('silent');
  });

  test('lets the undo restore a setting that was added while the event was paused', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await chooseProfile(phone, 'meeting');
    await editProfile(phone, 'work', { settings: { brightness: 5 } });
    await phone.engine.resumeEvents();
    await phone.advanceClock(getTimeMs('17:00'));
    const brightnessWrites = phone.writes.filter(({ key }) => key === 'brightness');
    expect(brightnessWrites.map(({ value }) => value)).toEqual([5, 70]);
  });

  test('lets the undo restore a setting that was added while the event ran', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await editProfile(phone, 'work', { settings: { brightness: 5 } });
    await phone.advanceClock(getTimeMs('17:00'));
    expect(getDeviceValues(phone).brightness).toBe(70);
  });

  test('rejects a source loop', async () => {
    const phone = await startPhone();
    await editProfile(phone, 'work', { sourceProfileId: 'home' });
    expect(await editProfile(phone, 'home', { sourceProfileId: 'work' })).toEqual({
      status: 'rejected',
      message: 'Source profile would create a loop',
    });
  });

  test("rejects a source that makes a dependant's chain longer than five", async () => {
    const chain = [0, 1, 2, 3, 4, 5].map((index) => ({
      id: `p${index}`,
      sourceProfileId: index === 0 ? null : `p${index - 1}`,
    }));
    const phone = await startPhone({ profiles: [...PROFILES, ...chain] });
    expect(await editProfile(phone, 'p0', { sourceProfileId: 'home' })).toEqual({
      status: 'rejected',
      message: '“p5” would be based on more than 5 profiles in a row',
    });
  });

  test('rejects the 1,001st, and names the limit', async () => {
    const profiles = Array.from({ length: 1000 }, (_, index) => ({
      id: index === 0 ? 'home' : `p${index}`,
    }));
    const phone = await startPhone({ profiles });
    expect(await editProfile(phone, 'extra', {})).toEqual({
      status: 'rejected',
      message: 'Attune holds at most 1,000 profiles',
    });
  });
});

describe('deleting a profile', () => {
  test('writes nothing and leaves no profile active', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await phone.engine.deleteProfile('work');
    await phone.restartProcess();
    expect([getActiveProfileId(phone), phone.writes]).toEqual([null, []]);
  });

  test('clears the references to it', async () => {
    const phone = await startPhone({
      profiles: [...PROFILES, { id: 'desk', sourceProfileId: 'work' }],
      events: [OFFICE_EVENT],
    });
    await phone.engine.deleteProfile('work');
    const { profiles, events } = getData(phone);
    expect([profiles.at(-1)?.sourceProfileId, events[0]?.startProfileId]).toEqual([null, null]);
  });

  test('that is the source of a running profile writes nothing', async () => {
    const profiles = [...PROFILES, { id: 'desk', sourceProfileId: 'work' }];
    const phone = await startPhone({
      profiles,
      events: [{ ...OFFICE_EVENT, startProfileId: 'desk' }],
      time: '10:00',
    });
    await phone.engine.deleteProfile('work');
    expect(phone.writes).toEqual([]);
  });
});

describe('a running event', () => {
  test('is undone when it is deleted', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await phone.engine.deleteEvent('office');
    expect(getActiveProfileId(phone)).toBe('home');
  });

  test('is undone when it is stopped', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await phone.engine.setEventEnabled('office', false);
    expect(getActiveProfileId(phone)).toBe('home');
  });

  test('follows a new start profile', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await editFirstEvent(phone, { startProfileId: 'saver' });
    expect(getDeviceValues(phone)).toMatchObject({ ringerMode: 'ring', brightness: 15 });
  });

  test('takes the top when its priority is raised', async () => {
    const talk = { ...OFFICE_EVENT, id: 'talk', startProfileId: 'meeting', priority: 1 };
    const phone = await startPhone({ events: [OFFICE_EVENT, talk], time: '10:00' });
    await editFirstEvent(phone, { priority: 2 });
    expect(getDeviceValues(phone).ringerMode).toBe('vibrate');
  });

  test('is not started again by a rename', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await editFirstEvent(phone, { name: 'Desk' });
    expect(phone.writes).toEqual([]);
  });
});

test('a paused event resumes with its new start profile', async () => {
  const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
  await chooseProfile(phone, 'saver');
  await editFirstEvent(phone, { startProfileId: 'meeting' });
  await phone.engine.resumeEvents();
  expect(getDeviceValues(phone).ringerMode).toBe('silent');
});

test('an event whose triggers would not fit in a storage key is rejected', async () => {
  const phone = await startPhone();
  const params = { ssids: Array<string>(50_000).fill('x'.repeat(32)), mode: 'connected' as const };
  const trigger = {
    id: 'wifi',
    eventId: 'big',
    enabled: true,
    isNegated: false,
    type: 'wifi' as const,
    params,
  };
  expect(
    await phone.engine.saveEvent({ ...createEventDraft('big'), name: 'Big', triggers: [trigger] }),
  ).toEqual({
    status: 'rejected',
    message: 'The triggers would take more than the 1.5 MB that Attune can store',
  });
});

describe('a duplicate', () => {
  test('of an event is stopped and has its own triggers', async () => {
    const phone = await startPhone({ events: [OFFICE_EVENT], time: '10:00' });
    await phone.engine.duplicateEvent('office');
    const { events, triggers } = getData(phone);
    expect(toEventDraft(events[1]!, triggers)).toMatchObject({
      name: 'office (copy)',
      isEnabled: false,
      triggers: OFFICE_EVENT.triggers,
    });
  });

  test.each([
    ['x'.repeat(50), `${'x'.repeat(43)} (copy)`],
    ['🌙'.repeat(25), `${'🌙'.repeat(21)} (copy)`],
  ])('of "%s" fits in 50 characters', async (name, expectedName) => {
    const phone = await startPhone({ profiles: [{ id: 'home', name }] });
    await phone.engine.duplicateProfile('home');
    expect(getData(phone).profiles[1]?.name).toBe(expectedName);
  });
});

test('a new order survives a restart', async () => {
  const phone = await startPhone({ profiles: PROFILES.slice(0, 3) });
  await phone.engine.moveProfile('meeting', 'home');
  await phone.restartProcess();
  expect(getData(phone).profiles.map(({ id }) => id)).toEqual(['meeting', 'home', 'work']);
});
