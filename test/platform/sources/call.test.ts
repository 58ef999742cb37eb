import { callAdapter } from '@/platform/sources/adapters/call';
import type { Snapshot } from '@/platform/sources/source-adapter';

import { convertToReading } from './source-results';

type PhoneState = Snapshot<'call'>['state'];

const FIRST_NUMBER = '+4915100000001';
const SECOND_NUMBER = '+4915100000002';

/** The broadcasts arrive a second apart, from the epoch on. */
function readCall(state: PhoneState, ...broadcasts: [PhoneState, string | null][]) {
  const occurrences = broadcasts.map(([broadcastState, phoneNumber], index) => ({
    state: broadcastState,
    phoneNumber,
    atMs: index * 1000,
  }));
  return convertToReading(callAdapter, { state, occurrences });
}

test('a ringing call keeps its number when the broadcast without one comes last', async () => {
  const reading = await readCall('RINGING', ['RINGING', FIRST_NUMBER], ['RINGING', null]);

  expect(reading).toEqual({ callState: 'ringing', phoneNumber: FIRST_NUMBER, missedCalls: [] });
});

test('a withheld number is null', async () => {
  expect(await readCall('RINGING', ['RINGING', ''])).toMatchObject({ phoneNumber: null });
});

test('an answered call keeps the number that rang', async () => {
  const reading = await readCall('OFFHOOK', ['RINGING', FIRST_NUMBER], ['OFFHOOK', null]);

  expect(reading).toMatchObject({ callState: 'active', phoneNumber: FIRST_NUMBER });
});

test('an outgoing call has the dialled number', async () => {
  const reading = await readCall('OFFHOOK', ['OFFHOOK', null], ['OFFHOOK', FIRST_NUMBER]);

  expect(reading).toMatchObject({ callState: 'active', phoneNumber: FIRST_NUMBER });
});

test('a call that began before the subscription is active with no number', async () => {
  expect(await readCall('OFFHOOK')).toMatchObject({ callState: 'active', phoneNumber: null });
});

test('ringing followed by idle is one missed call, timed at its end', async () => {
  const reading = await readCall(
    'IDLE',
    ['RINGING', FIRST_NUMBER],
    ['IDLE', null],
    ['IDLE', FIRST_NUMBER],
  );

  expect(reading).toEqual({
    callState: 'idle',
    phoneNumber: null,
    missedCalls: [{ phoneNumber: FIRST_NUMBER, at: '1970-01-01T00:00:01.000Z' }],
  });
});

test('an answered call is not missed', async () => {
  const reading = await readCall(
    'IDLE',
    ['RINGING', FIRST_NUMBER],
    ['OFFHOOK', null],
    ['IDLE', null],
  );

  expect(reading).toMatchObject({ missedCalls: [] });
});

test('a waiting caller does not replace the party of the active call', async () => {
  const reading = await readCall(
    'OFFHOOK',
    ['OFFHOOK', FIRST_NUMBER],
    ['RINGING', SECOND_NUMBER],
    ['OFFHOOK', null],
  );

  expect(reading).toMatchObject({ phoneNumber: FIRST_NUMBER });
});

test('a new call does not inherit the number of the previous one', async () => {
  const reading = await readCall('RINGING', ['RINGING', FIRST_NUMBER], ['IDLE', null]);

  expect(reading).toMatchObject({ callState: 'ringing', phoneNumber: null });
});
