import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTimers, renderApp } from '../support/render-app';

/** The preset mocks `AppState`, so this calls the listeners that it has recorded. */
function changeAppState(state: AppStateStatus) {
  const { calls } = jest.spyOn(AppState, 'addEventListener').mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => jest.clearAllMocks());

test('a launch that is still unresolved after a second shows a spinner and no screen', async () => {
  const appWindow = {
    takeLaunchOrigin: () => new Promise<null>(() => undefined),
    subscribeToLaunches: () => () => undefined,
    setTheme: () => undefined,
    moveToBack: () => Promise.resolve(),
  };
  await renderApp({ services: { appWindow } });
  expect(screen.getByLabelText('Opening Attune')).toBeTruthy();
  expect(screen.queryByTestId('app-layer')).toBeNull();
});

test('a screen that throws can be tried again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { phone } = await renderApp({ seed: { profiles: [{ id: 'Work' }] } });
  const getLocale = jest.spyOn(phone.services, 'getLocale').mockImplementation(() => {
    throw new Error('getLocale failed');
  });
  fireEvent.press(screen.getByLabelText('Switch'));
  await advanceTimers();
  expect(screen.getByText('Something went wrong')).toBeTruthy();

  getLocale.mockRestore();
  fireEvent.press(screen.getByLabelText('Try again'));
  await advanceTimers();
  expect(screen.getByText('Profiles', { includeHiddenElements: true })).toBeTruthy();
  consoleError.mockRestore();
});

test('a closing Activator needs no timer once another app covers it', async () => {
  const { phone } = await renderApp({
    seed: { profiles: [{ id: 'Car' }] },
    state: { launchOrigin: 'widget' },
  });
  fireEvent.press(screen.getByText('Car'));
  await advanceTimers(0);
  expect(phone.getState().isWindowInFront).toBe(true);

  changeAppState('background');
  expect(phone.getState().isWindowInFront).toBe(false);
});

test('a return without an origin shows the Editor, not the Activator that was left', async () => {
  await renderApp({ state: { launchOrigin: 'widget' } });
  changeAppState('background');
  changeAppState('active');
  await advanceTimers();
  expect(screen.getByText('No profiles yet')).toBeTruthy();
  expect(screen.queryByText('Switch profile')).toBeNull();
});
