import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Modal } from 'react-native';

import { toEventDraft } from '@/domain/events/event-edits';
import { getState } from '@/engine/store';

import type { Seed } from '../../dev/fakes/seed-data';
import { advanceTimers, renderApp } from '../support/render-app';

const STOPPED_EVENT: Seed = {
  events: [
    {
      id: 'gym',
      state: 'stopped',
      triggers: [{ type: 'location', params: { lat: 52.52, lon: 13.405, radiusM: 200 } }],
    },
  ],
};

function renderEventForm() {
  return renderApp({ seed: STOPPED_EVENT, route: '/event/gym' });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

test('the Android picker chooses the type of a new trigger', async () => {
  const { phone } = await renderApp({ route: '/new-event' });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Face down');
  await pressButton('Add trigger');
  fireEvent(screen.getByLabelText('Trigger type'), 'valueChange', 'orientation');
  await pressButton('Continue');
  // The trigger form ignores taps while it opens.
  await advanceTimers();
  await pressButton('Done');
  await pressButton('Save');

  expect(getState(phone.engine.store).data.triggers).toMatchObject([{ type: 'orientation' }]);
});

test('the hardware back button asks before it closes a changed trigger form', async () => {
  await renderEventForm();
  await pressButton(/^Within 200 m/);
  fireEvent.changeText(screen.getByLabelText('Radius (metres)'), '300');
  await advanceTimers();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an unchanged form follows a change to the stored event', async () => {
  const { phone } = await renderEventForm();
  const { events, triggers } = getState(phone.engine.store).data;

  void phone.engine.saveEvent({ ...toEventDraft(events[0]!, triggers), name: 'Pool' });
  await advanceTimers();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pool');
});

test('the coordinate fields have a keypad with a minus sign', async () => {
  await renderEventForm();
  await pressButton(/^Within 200 m/);

  expect(screen.getByLabelText('Longitude')).toHaveProp('keyboardType', 'numeric');
});

test('the form reads the source of a stopped event only while it is open', async () => {
  const { phone } = await renderEventForm();
  expect(phone.subscribedTypes).toEqual(['location']);

  await pressButton('Save');

  expect(phone.subscribedTypes).toEqual([]);
});

test('an open form stops reading its sources in the background', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { phone } = await renderEventForm();

  act(() => {
    AppState.currentState = 'background';
    addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  });

  expect(phone.subscribedTypes).toEqual([]);
});

afterEach(() => {
  AppState.currentState = 'active';
});
