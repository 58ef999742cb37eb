import type { SourceType } from '@/domain/triggers/source-state';
import type { TriggerParams } from '@/domain/triggers/trigger';

import { createSourceDevice, flushPromises } from './fake-source-device';

const SCREEN_ON = { isOn: true, isLocked: false };
const SCREEN_OFF = { isOn: false, isLocked: true };

function createDevice() {
  const device = createSourceDevice({
    screen: SCREEN_ON,
    notification: { notifications: [] },
    bluetooth: { pairedDevices: [], timeSinceStartupMs: 20_000 },
  });

  async function addListener<Type extends SourceType>(
    type: Type,
    params: TriggerParams<Type>[] = [],
  ) {
    const listener = jest.fn();
    const endSubscription = device.triggerSource.subscribe(type, params, listener);
    await flushPromises();

    async function removeListener() {
      endSubscription();
      await flushPromises();
    }
    return { listener, removeListener };
  }
  return { ...device, addListener };
}

afterEach(() => jest.restoreAllMocks());

describe('subscriptions', () => {
  test('only the subscribed type runs', async () => {
    const device = createDevice();

    await device.addListener('screen');

    expect([...device.runningSources.keys()]).toEqual(['screen']);
  });

  test('a source stops with its last subscriber', async () => {
    const device = createDevice();
    const { removeListener } = await device.addListener('screen');

    await removeListener();

    expect(device.runningSources.size).toBe(0);
  });

  test('replacing a subscription does not interrupt the source', async () => {
    const device = createDevice();
    const first = await device.addListener('screen');

    await device.addListener('screen');
    await first.removeListener();

    expect(device.nativeModule.startSource).toHaveBeenCalledTimes(1);
    expect(device.nativeModule.stopSource).not.toHaveBeenCalled();
  });

  test('Wi-Fi scans only while a subscriber has the mode "nearby"', async () => {
    const device = createDevice();
    await device.addListener('wifi', [{ ssids: [], mode: 'connected' }]);

    const nearby = await device.addListener('wifi', [{ ssids: [], mode: 'nearby' }]);
    expect(device.runningSources.get('wifi')?.intervalMs).toBeGreaterThan(0);

    await nearby.removeListener();
    expect(device.runningSources.get('wifi')?.intervalMs).toBe(0);
  });

  test('a failed start is retried at the next read', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = createDevice();
    device.nativeModule.startSource.mockRejectedValueOnce(new Error('Service unavailable'));
    await device.addListener('screen');

    await device.triggerSource.current('screen');

    expect(device.runningSources.has('screen')).toBe(true);
  });
});

describe('signals', () => {
  test('every subscriber receives a change', async () => {
    const device = createDevice();
    const subscriptions = [await device.addListener('screen'), await device.addListener('screen')];

    await device.triggerSource.handleSourceChange('screen');

    for (const { listener } of subscriptions) {
      expect(listener.mock.calls).toEqual([[{ status: 'available', reading: SCREEN_ON }]]);
    }
  });

  test('an unchanged reading is not forwarded', async () => {
    const device = createDevice();
    const { listener } = await device.addListener('screen');

    await device.triggerSource.handleSourceChange('screen');
    await device.triggerSource.handleSourceChange('screen');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a return to the state before a `current` call is forwarded', async () => {
    const device = createDevice();
    const { listener } = await device.addListener('screen');
    await device.triggerSource.handleSourceChange('screen');
    device.snapshots.screen = SCREEN_OFF;
    await device.triggerSource.current('screen');
    listener.mockClear();

    device.snapshots.screen = SCREEN_ON;
    await device.triggerSource.handleSourceChange('screen');

    expect(listener.mock.calls).toEqual([[{ status: 'available', reading: SCREEN_ON }]]);
  });

  test('a slow read does not overwrite a newer one', async () => {
    const device = createDevice();
    const { listener } = await device.addListener('screen');
    device.nativeModule.readSnapshot.mockReturnValueOnce(flushPromises().then(() => SCREEN_OFF));

    await Promise.all([
      device.triggerSource.handleSourceChange('screen'),
      device.triggerSource.handleSourceChange('screen'),
    ]);

    expect(listener.mock.calls).toEqual([[{ status: 'available', reading: SCREEN_ON }]]);
  });

  test('a signal does not wait for a permission check', async () => {
    const device = createDevice();
    await device.addListener('notification');
    device.permissions.getStatus.mockClear();

    await device.triggerSource.handleSourceChange('notification');

    expect(device.permissions.getStatus).not.toHaveBeenCalled();
  });

  test('a source that an earlier runtime left running stops at its next signal', async () => {
    const device = createDevice();
    device.runningSources.set('sms', { intervalMs: 0, usesGps: false });

    await device.triggerSource.handleSourceChange('sms');

    expect(device.runningSources.size).toBe(0);
  });

  test('a source is read again when the startup period ends', async () => {
    const device = createDevice();
    await device.addListener('bluetooth');

    await device.triggerSource.handleSourceChange('bluetooth');

    expect(device.nativeModule.scheduleRefresh).toHaveBeenCalledWith('bluetooth', 5000);
  });
});

describe('current', () => {
  test('answers without a subscription and starts nothing', async () => {
    const device = createDevice();

    const state = await device.triggerSource.current('screen');

    expect(state).toEqual({ status: 'available', reading: SCREEN_ON });
    expect(device.runningSources.size).toBe(0);
  });

  test('is unsupported without the hardware', async () => {
    const device = createDevice();
    device.nativeModule.hasHardware.mockResolvedValue(false);

    expect(await device.triggerSource.current('nfc')).toEqual({ status: 'unsupported' });
  });

  test('is denied when one of several permissions is missing', async () => {
    const device = createDevice();
    device.statuses.backgroundLocation = 'denied';

    expect(await device.triggerSource.current('wifi')).toEqual({ status: 'denied' });
  });

  test('waits only for the permissions of its own type', async () => {
    const device = createDevice();

    await device.triggerSource.current('notification');

    expect(device.permissions.getStatus.mock.calls).toEqual([['notificationListener']]);
  });

  test('is no answer when Android throws', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = createDevice();
    device.nativeModule.readSnapshot.mockRejectedValue(new Error('Service unavailable'));

    expect(await device.triggerSource.current('screen')).toEqual({ status: 'noAnswer' });
  });
});

describe('access changes', () => {
  test('revoked access is reported as denied at the next signal', async () => {
    const device = createDevice();
    const { listener } = await device.addListener('notification');
    device.statuses.notificationListener = 'denied';
    device.snapshots.notification = { notifications: null };

    await device.triggerSource.handleSourceChange('notification');

    expect(listener).toHaveBeenLastCalledWith({ status: 'denied' });
  });

  test('a denied source does not run', async () => {
    const device = createDevice();
    device.statuses.notificationListener = 'denied';

    await device.addListener('notification');

    expect(device.runningSources.size).toBe(0);
  });

  test('a subscribed source starts when its access is granted', async () => {
    const device = createDevice();
    device.statuses.notificationListener = 'denied';
    await device.addListener('notification');

    device.statuses.notificationListener = 'granted';
    device.emitPermissionChange();
    await flushPromises();

    expect(device.runningSources.has('notification')).toBe(true);
  });
});
