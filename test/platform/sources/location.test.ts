import { MINUTE_MS } from '@/domain/timestamps';
import { getDistanceM } from '@/domain/triggers/location';
import { createLocationAdapter, type LocationLibrary } from '@/platform/sources/adapters/location';
import type { Snapshot } from '@/platform/sources/source-adapter';

import { convertToReading } from './source-results';

const OFFICE = { lat: 52.52, lon: 13.405, radiusM: 200 };
const METRES_PER_DEGREE = 111_195;

function createFix(distanceM: number, accuracyM: number, ageMs = 0) {
  return { lat: OFFICE.lat + distanceM / METRES_PER_DEGREE, lon: OFFICE.lon, accuracyM, ageMs };
}

function createPhone(library?: LocationLibrary) {
  let nowMs = 0;
  const adapter = createLocationAdapter(
    library ?? { getLastKnownPositionAsync: () => Promise.resolve(null) },
    { getNowMs: () => nowMs },
  );

  /** Five minutes pass, then returns the reported distance from the office, or the status. */
  async function readDistanceM(values: Partial<Snapshot<'location'>>) {
    nowMs += 5 * MINUTE_MS;
    const snapshot = { fixes: [], isLocationEnabled: true, stationaryDurationMs: 0, ...values };
    const reading = await convertToReading(adapter, snapshot, [OFFICE]);
    return typeof reading === 'string' ? reading : Math.round(getDistanceM(OFFICE, reading));
  }
  return { adapter, readDistanceM };
}

test('the newest fix of all providers is reported', async () => {
  const fixes = [createFix(900, 20), createFix(50, 20, 4 * MINUTE_MS)];

  expect(await createPhone().readDistanceM({ fixes })).toBe(900);
});

test('the last known position of expo-location is used when Android has no other', async () => {
  const coords = { latitude: OFFICE.lat, longitude: OFFICE.lon, accuracy: 15 };
  const phone = createPhone({
    getLastKnownPositionAsync: () => Promise.resolve({ coords, timestamp: 0 }),
  });

  expect(await phone.readDistanceM({})).toBe(0);
});

test('there is no answer while location is off', async () => {
  const snapshot = { fixes: [createFix(0, 20)], isLocationEnabled: false };

  expect(await createPhone().readDistanceM(snapshot)).toBe('noAnswer');
});

test('a stale fix is no answer', async () => {
  const fixes = [createFix(0, 20, 21 * MINUTE_MS)];

  expect(await createPhone().readDistanceM({ fixes })).toBe('noAnswer');
});

test('a fix stays valid all night while the phone lies still', async () => {
  const nightMs = 480 * MINUTE_MS;
  const snapshot = { fixes: [createFix(0, 20, nightMs)], stationaryDurationMs: nightMs };

  expect(await createPhone().readDistanceM(snapshot)).toBe(0);
});

test('a coarse fix that could be on either side of the boundary is no answer', async () => {
  expect(await createPhone().readDistanceM({ fixes: [createFix(100, 1500)] })).toBe('noAnswer');
});

test('a coarse fix far from every area is an answer', async () => {
  expect(await createPhone().readDistanceM({ fixes: [createFix(20_000, 1500)] })).toBe(20_000);
});

test('a coarser fix does not replace a recent precise one that it agrees with', async () => {
  const fixes = [createFix(260, 8, MINUTE_MS), createFix(150, 150)];

  expect(await createPhone().readDistanceM({ fixes })).toBe(260);
});

describe('hysteresis', () => {
  async function readAfterMove(fromM: number, toM: number) {
    const phone = createPhone();
    await phone.readDistanceM({ fixes: [createFix(fromM, 50)] });
    return phone.readDistanceM({ fixes: [createFix(toM, 50)] });
  }

  test('the first fix inside an area enters it', async () => {
    expect(await readAfterMove(400, 190)).toBe(190);
  });

  test('a fix outside by less than its error does not leave the area', async () => {
    expect(await readAfterMove(190, 230)).toBe(190);
  });

  test('a fix outside by more than its error leaves the area', async () => {
    expect(await readAfterMove(190, 260)).toBe(260);
  });
});

test.each([
  [50, true],
  [200, false],
])('a radius of %d m gives usesGps %s', (radiusM, usesGps) => {
  const options = createPhone().adapter.getSamplingOptions?.([{ ...OFFICE, radiusM }]);

  expect(options).toMatchObject({ usesGps });
});
