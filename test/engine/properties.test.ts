import * as fc from 'fast-check';
import orderBy from 'lodash/orderBy';

import { findTimedLayer } from '@/domain/layers/layer';
import { flattenSettings } from '@/domain/settings/setting-values';

import type { FakePhone } from '../../dev/fakes/fake-phone';
import {
  automaticStepArbitrary,
  INITIAL_VALUES,
  instantStepArbitrary,
  PROPERTY_OPTIONS,
  runStep,
  setupArbitrary,
  startRandomPhone,
  stepArbitrary,
} from '../support/arbitraries';
import { getActiveProfileId, getData, getDeviceValues } from '../support/phone';

const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 });

function getOutcome(phone: FakePhone) {
  const { events, appSettings, log } = getData(phone);
  return { events, appSettings, writes: phone.writes, log: log.map(({ id, ...entry }) => entry) };
}

/** The settings that running events ask for, computed without the layers. */
function getRunningValues(phone: FakePhone) {
  const { events, profiles } = getData(phone);
  const runningEvents = events.filter(({ state }) => state === 'running');
  const lowestFirst = orderBy(
    runningEvents,
    ['priority', 'lastStartAt', 'manualOrder'],
    ['asc', 'asc', 'desc'],
  );
  return lowestFirst.reduce((values, { startProfileId }) => {
    const settings = profiles.find(({ id }) => id === startProfileId)?.settings ?? {};
    return { ...values, ...flattenSettings(settings) };
  }, {});
}

test('undo-only events leave the device as they found it', async () => {
  const automaticSteps = fc.array(automaticStepArbitrary, { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(setupArbitrary, automaticSteps, async (setup, steps) => {
    const events = setup.events.map((event) => ({ ...event, undoPrevious: true }));
    const phone = await startRandomPhone({ ...setup, events });
    for (const step of steps) await runStep(phone, step);
    for (const { id } of events) await phone.engine.setEventEnabled(id, false);
    expect([getActiveProfileId(phone), getDeviceValues(phone)]).toEqual(['home', INITIAL_VALUES]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('each setting has the value of the highest running event that sets it', async () => {
  const property = fc.asyncProperty(setupArbitrary, stepsArbitrary, async (setup, steps) => {
    const phone = await startRandomPhone(setup);
    for (const step of steps) {
      await runStep(phone, step);
      if (findTimedLayer(getData(phone).runtime.layers)) continue;
      expect(getDeviceValues(phone)).toMatchObject(getRunningValues(phone));
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the layer list has at most three layers per event or timer, and the base', async () => {
  const longSteps = fc.array(stepArbitrary, { minLength: 100, maxLength: 200 });
  const property = fc.asyncProperty(setupArbitrary, longSteps, async (setup, steps) => {
    const phone = await startRandomPhone(setup);
    for (const step of steps) {
      await runStep(phone, step);
      const { layers } = getData(phone).runtime;
      const liveCount = layers.filter(({ kind }) => kind === 'event' || kind === 'timed').length;
      expect(layers.length).toBeLessThanOrEqual(3 * liveCount + 1);
    }
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});

test('a restart at every step changes no outcome', async () => {
  const property = fc.asyncProperty(setupArbitrary, stepsArbitrary, async (setup, steps) => {
    const [steadyPhone, restartedPhone] = [
      await startRandomPhone(setup),
      await startRandomPhone(setup),
    ];
    for (const step of steps) {
      await runStep(steadyPhone, step);
      await runStep(restartedPhone, step);
      await restartedPhone.restartProcess();
    }
    expect(getOutcome(restartedPhone)).toEqual(getOutcome(steadyPhone));
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
});

test('1,000 interleaved signals and taps give the result of the same commands in order', async () => {
  const manySteps = fc.array(instantStepArbitrary, { minLength: 1000, maxLength: 1000 });
  const property = fc.asyncProperty(setupArbitrary, manySteps, async (setup, steps) => {
    const [orderedPhone, floodedPhone] = [
      await startRandomPhone(setup),
      await startRandomPhone(setup),
    ];
    for (const step of steps) await runStep(orderedPhone, step);
    await Promise.all(steps.map((step) => runStep(floodedPhone, step)));
    expect(getOutcome(floodedPhone)).toEqual(getOutcome(orderedPhone));
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3, endOnFailure: true });
});
