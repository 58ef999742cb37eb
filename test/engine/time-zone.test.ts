import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createWindow, PROFILES } from '../support/phone';

/** Jest cannot change its own time zone, so these tests run the simulate command. */
function simulateSteps(steps: object[], window = createWindow('09:00', '17:00')) {
  const directory = mkdtempSync(join(tmpdir(), 'attune-'));
  const path = join(directory, 'scenario.json');
  const scenario = {
    timeZone: 'Europe/Berlin',
    startAt: '2027-01-11T10:00:00+01:00',
    activeProfileId: 'home',
    profiles: PROFILES,
    events: [
      {
        id: 'office',
        startProfileId: 'work',
        undoPrevious: true,
        triggers: [window],
      },
    ],
    steps,
  };
  writeFileSync(path, JSON.stringify(scenario));
  const output = execFileSync('npm', ['run', '--silent', 'simulate', '--', path], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return output
    .trim()
    .split('\n')
    .map((line) => (JSON.parse(line) as { activeProfileId: string }).activeProfileId);
}

test('a window follows the local time of a new time zone', () => {
  const activeProfileIds = simulateSteps([
    { action: 'setTimeZone', timeZone: 'America/New_York' },
    { action: 'advanceClock', at: '2027-01-11T08:59:59-05:00' },
    { action: 'advanceClock', at: '2027-01-11T09:00:00-05:00' },
  ]);
  expect(activeProfileIds).toEqual(['home', 'home', 'work']);
});

test('a manual choice outlasts a change of time zone inside the window', () => {
  const activeProfileIds = simulateSteps([
    { action: 'activateProfile', profileId: 'loud' },
    { action: 'setTimeZone', timeZone: 'Europe/Helsinki' },
  ]);
  expect(activeProfileIds).toEqual(['loud', 'loud']);
});

test("a manual choice outlasts a change of time zone into the next day's window", () => {
  const steps = [
    { action: 'advanceClock', at: '2027-01-11T20:00:00+01:00' },
    { action: 'activateProfile', profileId: 'loud' },
    { action: 'setTimeZone', timeZone: 'Pacific/Auckland' },
  ];
  expect(simulateSteps(steps, createWindow('06:00', '23:00'))).toEqual(['work', 'loud', 'loud']);
});
