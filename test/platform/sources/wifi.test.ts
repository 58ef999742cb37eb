import { MINUTE_MS } from '@/domain/timestamps';
import { wifiAdapter } from '@/platform/sources/adapters/wifi';
import type { Snapshot } from '@/platform/sources/source-adapter';

import { convertToReading } from './source-results';

function createSnapshot(values: Partial<Snapshot<'wifi'>>): Snapshot<'wifi'> {
  return {
    hasWifiNetwork: false,
    ssid: '<unknown ssid>',
    supplicantState: 'DISCONNECTED',
    isLocationEnabled: true,
    scanResults: [],
    lastScanAgeMs: null,
    timeSinceStartupMs: 60 * MINUTE_MS,
    ...values,
  };
}

const readWifi = (values: Partial<Snapshot<'wifi'>>) =>
  convertToReading(wifiAdapter, createSnapshot(values));

describe('connected network', () => {
  test.each([
    ['"Office"', 'Office'],
    ['""Quoted""', '"Quoted"'],
    ['"<unknown ssid>"', '<unknown ssid>'],
    ['c4d6e8', 'c4d6e8'],
  ])('the SSID %s is read as %s', async (ssid, connectedSsid) => {
    expect(await readWifi({ hasWifiNetwork: true, ssid })).toMatchObject({ connectedSsid });
  });

  test.each(['<unknown ssid>', '""', null])('the unreadable SSID %s is no answer', async (ssid) => {
    expect(await readWifi({ hasWifiNetwork: true, ssid })).toBe('noAnswer');
  });

  test('no network is "not connected"', async () => {
    expect(await readWifi({})).toMatchObject({ connectedSsid: null });
  });

  test('a connection in its handshake is no answer', async () => {
    expect(await readWifi({ supplicantState: 'FOUR_WAY_HANDSHAKE' })).toBe('noAnswer');
  });

  test('no network shortly after boot is no answer until the startup period ends', async () => {
    const snapshot = createSnapshot({ timeSinceStartupMs: 10_000 });

    expect(await wifiAdapter.convertSnapshot(snapshot, [])).toEqual({
      state: { status: 'noAnswer' },
      refreshDelayMs: 15_000,
    });
  });

  test('a connection shortly after boot is reported at once', async () => {
    const reading = await readWifi({ hasWifiNetwork: true, ssid: '"Home"', timeSinceStartupMs: 0 });

    expect(reading).toMatchObject({ connectedSsid: 'Home' });
  });
});

describe('nearby networks', () => {
  const createResults = (ageMs: number, ...ssids: string[]) =>
    ssids.map((ssid) => ({ ssid, ageMs }));

  test('names are listed once, sorted, without hidden networks', async () => {
    const scanResults = createResults(0, 'Office', '', 'Guest', 'Office');

    expect(await readWifi({ scanResults })).toMatchObject({ nearbySsids: ['Guest', 'Office'] });
  });

  test('a network that the latest scan did not find is left out', async () => {
    const scanResults = [...createResults(0, 'Cafe'), ...createResults(5 * MINUTE_MS, 'Office')];

    expect(await readWifi({ scanResults })).toMatchObject({ nearbySsids: ['Cafe'] });
  });

  test('a recent scan that found nothing is an empty list', async () => {
    expect(await readWifi({ lastScanAgeMs: MINUTE_MS })).toMatchObject({ nearbySsids: [] });
  });

  test('a stale scan is unknown', async () => {
    const scanResults = createResults(40 * MINUTE_MS, 'Office');

    expect(await readWifi({ scanResults })).toMatchObject({ nearbySsids: null });
  });

  test('they are unknown while location is off', async () => {
    const reading = await readWifi({ lastScanAgeMs: 0, isLocationEnabled: false });

    expect(reading).toMatchObject({ nearbySsids: null });
  });
});
