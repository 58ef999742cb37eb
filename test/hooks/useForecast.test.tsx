import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AppContext } from '@/hooks/app-context';
import { useForecast } from '@/hooks/useForecast';

import {
  createWifiReading,
  createWifiTrigger,
  createWindow,
  getTimeMs,
  startPhone,
} from '../support/phone';

async function renderForecast() {
  const triggers = [createWindow('09:00', '17:00'), createWifiTrigger('Office')];
  const phone = await startPhone({
    events: [{ id: 'office', startProfileId: 'work', undoPrevious: true, triggers }],
    state: { readings: { wifi: createWifiReading('Office') } },
  });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppContext value={phone}>{children}</AppContext>
  );
  const { result } = renderHook(() => useForecast('today'), { wrapper });
  await waitFor(() => expect(result.current).toBeDefined());
  return { phone, result };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('passing time, a periodic check and a preference compute nothing', async () => {
  const { phone, result } = await renderForecast();
  const firstForecast = result.current;

  await act(async () => {
    await phone.advanceClock(getTimeMs('08:45'));
    await phone.engine.runCheck();
    await phone.engine.updatePreferences({ theme: 'dark' });
  });
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(result.current).toBe(firstForecast);
});

test('a new reading updates the forecast', async () => {
  const { phone, result } = await renderForecast();
  await act(() => phone.setReading('wifi', createWifiReading('Cafe')));
  await waitFor(() => expect(result.current?.spans).toHaveLength(1));
});
