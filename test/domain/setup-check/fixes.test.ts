import { toEventDraft } from '@/domain/events/event-edits';
import { createCheckContext } from '@/domain/setup-check/check-context';
import { findEventFix, findProfileFix } from '@/domain/setup-check/fixes';
import { listProfileProblems } from '@/domain/setup-check/profile-problems';
import { findDraftProblem } from '@/domain/setup-check/setup-check';

import { createSeedData, type EventSeed, type ProfileSeed } from '../../../dev/fakes/seed-data';
import { createWifiTrigger, createWindow, PROFILES } from '../../support/phone';
import { createEvent, listProblems } from './check-setup';

const DAY = createWindow('09:00', '17:00');
const LUNCH = createWindow('12:00', '13:00');
const EVENING = createWindow('18:00', '20:00');

function createCompetitor(priority: number) {
  return createEvent([DAY], { id: 'competitor', priority, startProfileId: 'meeting' });
}

function getEventFix(event: EventSeed, otherEvents: EventSeed[] = []) {
  const data = createSeedData({ profiles: PROFILES, events: [event, ...otherEvents] });
  const draft = toEventDraft(data.events[0]!, data.triggers);
  const context = createCheckContext(data, () => true);
  return findEventFix(findDraftProblem(draft, 0, context)!, draft);
}

/** Returns the fix for the first of `profiles`, in a setup with an event that needs Wi-Fi. */
function getProfileFix(...profiles: ProfileSeed[]) {
  const events = [createEvent([createWifiTrigger('Office')])];
  const data = createSeedData({ profiles: [...profiles, ...PROFILES], events });
  const profile = data.profiles[0]!;
  const context = createCheckContext(data, () => true);
  return findProfileFix(listProfileProblems(profile, context)[0]!, profile.settings);
}

test.each<[string, EventSeed, EventSeed[]]>([
  ['a profile that stays on', createEvent([DAY], { undoPrevious: false }), []],
  ['a delay longer than the window', createEvent([LUNCH], { delaySec: 7200 }), []],
  ['times that never overlap', createEvent([DAY, EVENING]), []],
  ['an event that never wins', createEvent([LUNCH]), [createCompetitor(2)]],
])('the fix for %s leaves no finding', (_title, event, otherEvents) => {
  const fix = getEventFix(event, otherEvents)!;
  expect(listProblems([{ ...event, [fix.field]: fix.value }, ...otherEvents])).toEqual([]);
});

test('there is no fix when the winner has the highest priority', () => {
  expect(getEventFix(createEvent([LUNCH]), [createCompetitor(5)])).toBeUndefined();
});

test('the fix for a blocked trigger removes only the blocking setting', () => {
  const fix = getProfileFix({ id: 'offline', settings: { wifi: false, brightness: 10 } });
  expect(fix).toEqual({ brightness: 10 });
});

test('there is no fix when the blocking setting is inherited', () => {
  const source = { id: 'offline', settings: { wifi: false } };
  expect(getProfileFix({ id: 'dependant', sourceProfileId: 'offline' }, source)).toBeUndefined();
});
