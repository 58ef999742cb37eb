import { act, screen } from 'expo-router/testing-library';

import { EventRow } from '@/pages/editor/components/EventRow';
import { ListScreen } from '@/pages/editor/components/ListScreen';
import { ProfileRow } from '@/pages/editor/components/ProfileRow';

import type { EventSeed } from '../../dev/fakes/seed-data';
import { advanceTimers, renderApp } from '../support/render-app';

const ROW_COUNT = 1000;

// Each spy calls the real component and so counts its renders.
jest.mock('@/pages/editor/components/EventRow', () => ({
  EventRow: jest.fn(
    jest.requireActual<{ EventRow: typeof EventRow }>('@/pages/editor/components/EventRow')
      .EventRow,
  ),
}));
jest.mock('@/pages/editor/components/ProfileRow', () => ({
  ProfileRow: jest.fn(
    jest.requireActual<{ ProfileRow: typeof ProfileRow }>('@/pages/editor/components/ProfileRow')
      .ProfileRow,
  ),
}));
jest.mock('@/pages/editor/components/ListScreen', () => ({
  ListScreen: jest.fn(
    jest.requireActual<{ ListScreen: typeof ListScreen }>('@/pages/editor/components/ListScreen')
      .ListScreen,
  ),
}));

/** Only "Event 3" starts on a low battery. */
function createEvent(index: number): EventSeed {
  const maxPct = index === 3 ? 20 : 1;
  return {
    id: `Event ${index}`,
    startProfileId: `Profile ${index}`,
    triggers: [{ type: 'battery', params: { minPct: 0, maxPct, charging: 'any' } }],
  };
}

async function renderLargeList(editorView: 'profiles' | 'events') {
  const indexes = Array.from({ length: ROW_COUNT }, (_, index) => index);
  const { phone } = await renderApp({
    seed: {
      profiles: indexes.map((index) => ({ id: `Profile ${index}` })),
      events: indexes.map(createEvent),
      appSettings: { editorView },
    },
  });
  return phone;
}

async function startOneEvent(editorView: 'profiles' | 'events') {
  const phone = await renderLargeList(editorView);
  jest.clearAllMocks();
  await act(() => phone.setReading('battery', { levelPct: 10, isCharging: false }));
  await advanceTimers();
}

test('a list of 1,000 events mounts only its first rows', async () => {
  await renderLargeList('events');
  expect(screen.getAllByTestId('event-row').length).toBeLessThan(50);
});

test('when one of 1,000 events starts, only its row renders again', async () => {
  await startOneEvent('events');
  expect(screen.getByText('Running')).toBeTruthy();
  expect(jest.mocked(EventRow).mock.calls.map(([{ id }]) => id)).toEqual(['Event 3']);
  expect(ListScreen).not.toHaveBeenCalled();
});

test('when an event activates one of 1,000 profiles, only its row and the card change', async () => {
  await startOneEvent('profiles');
  expect(screen.getByText('Active now')).toBeTruthy();
  expect(jest.mocked(ProfileRow).mock.calls.map(([{ id }]) => id)).toEqual(['Profile 3']);
  expect(ListScreen).not.toHaveBeenCalled();
});
