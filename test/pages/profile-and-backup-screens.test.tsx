import { fireEvent, screen } from 'expo-router/testing-library';

import { getState } from '@/engine/store';

import { createFakePhone } from '../../dev/fakes/fake-phone';
import { advanceTimers, renderApp } from '../support/render-app';

const seed = { profiles: [{ id: 'Work', settings: { volumes: { media: 20 } } }] };
const { services } = createFakePhone();
const rejectCall = () => Promise.reject(new Error('EIO'));

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

test("the profile form saves the values of Android's picker and slider", async () => {
  const { phone } = await renderApp({ seed, route: '/profile/Work' });

  fireEvent(screen.getByLabelText('Ringer mode'), 'valueChange', 'silent');
  fireEvent(screen.getByLabelText('Media volume'), 'valueChange', 35);
  await pressButton('Save');

  expect(getState(phone.engine.store).data.profiles[0]?.settings).toEqual({
    ringerMode: 'silent',
    volumes: { media: 35 },
  });
});

test('a sound picker that fails is reported', async () => {
  const pickers = { ...services.pickers, pickSound: rejectCall };
  await renderApp({ seed, route: '/profile/Work', services: { pickers } });

  await pressButton(/^Ringtone, /);

  expect(screen.getByText('Could not open the list of sounds')).toBeTruthy();
});

test('a double tap opens one sound picker', async () => {
  const pickSound = jest.fn(() => Promise.resolve(null));
  const pickers = { ...services.pickers, pickSound };
  await renderApp({ seed, route: '/profile/Work', services: { pickers } });

  fireEvent.press(screen.getByRole('button', { name: /^Ringtone, / }));
  await pressButton(/^Ringtone, /);

  expect(pickSound).toHaveBeenCalledTimes(1);
});

test('a failed export is reported', async () => {
  const files = { ...services.files, saveFile: rejectCall };
  await renderApp({ seed, route: '/import-export', services: { files } });

  await pressButton('Export to a file');

  expect(screen.getByText(/^Could not write the file/)).toBeTruthy();
});

test('Retry lists the backups after a failed read', async () => {
  const listNames = jest.fn(() => Promise.resolve<string[]>([])).mockImplementationOnce(rejectCall);
  const backupDirectory = { ...services.backupDirectory, listNames };
  await renderApp({ route: '/import-export', services: { backupDirectory } });

  await pressButton('Retry');

  expect(screen.getByText('No backups yet')).toBeTruthy();
});
