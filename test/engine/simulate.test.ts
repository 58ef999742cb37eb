import * as z from 'zod';

import { runScenario } from '../../dev/simulate/run-scenario';
import { scenarioSchema } from '../../dev/simulate/scenario';

const startAt = '2027-01-11T10:00:00+01:00';

function createScenario(trigger: { type: string; params?: object }, reading: object) {
  return {
    timeZone: 'Europe/Berlin',
    startAt,
    events: [{ id: 'event', triggers: [trigger] }],
    steps: [{ action: 'setReading', type: trigger.type, reading }],
  };
}

async function simulateEventState(scenario: object) {
  let state: string | undefined;
  await runScenario(scenarioSchema.parse(scenario), ({ eventStates }) => {
    state = eventStates.event;
  });
  return state;
}

test.each([
  ['battery', { maxPct: 20 }, { levelPct: 10 }],
  ['calendar', undefined, { entries: [{ startAt, endAt: '2027-01-11T11:00:00+01:00' }] }],
  ['call', { callState: 'ringing' }, { callState: 'ringing' }],
  ['notification', { textContains: 'door' }, { notifications: [{ text: 'Doorbell' }] }],
  ['sms', { durationSec: 60 }, { messages: [{ at: startAt }] }],
  ['wifi', { mode: 'notConnected' }, {}],
])('omitted fields of a %s trigger and its reading are neutral', async (type, params, reading) => {
  expect(await simulateEventState(createScenario({ type, params }, reading))).toBe('running');
});

test.each([
  ['steps[0].reading.levelPct', createScenario({ type: 'battery' }, { levelPct: 'low' })],
  ['events[0].triggers[0].params.screenState', createScenario({ type: 'screen' }, {})],
  ['timeZone', { ...createScenario({ type: 'battery' }, {}), timeZone: 'Berlin' }],
])('an invalid %s is named in the error', (path, scenario) => {
  expect(z.prettifyError(scenarioSchema.safeParse(scenario).error!)).toContain(`at ${path}`);
});

test('an unknown active profile is an error', async () => {
  const scenario = { ...createScenario({ type: 'battery' }, {}), activeProfileId: 'home' };
  await expect(simulateEventState(scenario)).rejects.toThrow('"home" is not in profiles');
});
