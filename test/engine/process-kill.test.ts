import { createBackup } from '@/domain/backup/backup';
import { createEventDraft } from '@/domain/events/event';
import { createProfileDraft } from '@/domain/profiles/profile';
import { createEngine } from '@/engine/create-engine';
import type { Engine } from '@/engine/engine-types';

import type { FakePhone } from '../../dev/fakes/fake-phone';
import { createSeedData } from '../../dev/fakes/seed-data';
import {
  createPhone,
  createWindow,
  getData,
  getDeviceValues,
  getTimeMs,
  silenceWarnings,
} from '../support/phone';

silenceWarnings();

const PROFILES = [
  { id: 'home', settings: { ringerMode: 'ring' as const } },
  { id: 'quiet', settings: { ringerMode: 'silent' as const, brightness: 10, autoSync: false } },
  { id: 'louder', settings: { volumes: { ring: 90 }, bluetooth: true } },
];
const EVENTS = [
  {
    id: 'early',
    startProfileId: 'quiet',
    undoPrevious: true,
    triggers: [createWindow('07:00', '10:00')],
  },
  {
    id: 'late',
    startProfileId: 'louder',
    undoPrevious: true,
    triggers: [createWindow('09:00', '12:00')],
  },
];

type Operation = (engine: Engine, phone: FakePhone) => Promise<unknown>;

/** Runs `operation` in a process whose storage and device calls have no effect from `killIndex` on. */
async function runUntilKilled(operation: Operation, killIndex: number) {
  const phone = await createPhone({ profiles: PROFILES, events: EVENTS });
  let callCount = -Infinity;
  const gatePort = <Port extends object>(port: Port): Port =>
    new Proxy(port, {
      get:
        (target, name) =>
        (...args: unknown[]) => {
          callCount += 1;
          if (callCount > killIndex) return Promise.reject(new Error('Process killed'));
          return (Reflect.get(target, name) as (...args: unknown[]) => unknown)(...args);
        },
    });
  const { storage, deviceSettings, backupDirectory, scheduler } = phone.services;
  const engine = createEngine({
    ...phone.services,
    storage: gatePort(storage),
    deviceSettings: gatePort(deviceSettings),
    backupDirectory: gatePort(backupDirectory),
    scheduler: gatePort(scheduler),
  });
  await engine.start();
  await engine.waitUntilIdle();

  callCount = 0;
  await operation(engine, phone);
  await engine.waitUntilIdle();
  engine.stop();
  await phone.startApp();

  const { profiles, events, triggers, log } = getData(phone);
  const deviceValues = getDeviceValues(phone);
  // The saved device values show only once the events have been undone.
  await phone.advanceClock(getTimeMs('13:00'));
  const outcome = {
    profiles,
    events,
    triggers,
    logLength: log.length,
    deviceValues,
    finalValues: getDeviceValues(phone),
  };
  return { callCount, outcome };
}

const importedData = createSeedData({
  profiles: [{ id: 'night', settings: { ringerMode: 'dnd', brightness: 1 } }],
  events: [
    {
      id: 'sleep',
      startProfileId: 'night',
      undoPrevious: true,
      triggers: [createWindow('06:00', '11:00')],
    },
  ],
});

test.each<[string, Operation]>([
  [
    'saving a profile',
    (engine) =>
      engine.saveProfile({
        ...createProfileDraft('quiet'),
        name: 'Quiet',
        settings: { ringerMode: 'dnd', bluetooth: true },
      }),
  ],
  [
    'saving an event',
    (engine) => engine.saveEvent({ ...createEventDraft('early'), name: 'Early' }),
  ],
  ['an import', (engine) => engine.importBackup(createBackup(importedData), 'replace')],
  ['a manual choice', (engine) => engine.activateProfile('louder', { source: 'manual' })],
  [
    'an evaluation',
    (engine, phone) => {
      phone.updateState({ clockOffsetMs: getTimeMs('09:00') });
      return engine.handleAlarm();
    },
  ],
])('a kill at any call of %s leaves the old or the new state', async (_title, operation) => {
  const { outcome: oldOutcome } = await runUntilKilled(operation, 0);
  const { outcome: newOutcome, callCount } = await runUntilKilled(operation, Infinity);
  expect(callCount).toBeGreaterThan(3);

  for (let killIndex = 1; killIndex < callCount; killIndex += 1) {
    const { outcome } = await runUntilKilled(operation, killIndex);
    expect([oldOutcome, newOutcome]).toContainEqual(outcome);
  }
});
