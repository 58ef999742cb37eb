import { createAndroidAppWindow } from '@/platform/home/android-app-window';

import type { Launch } from '../../../modules/attune-device/src/home-module';
import { listFiles, readModuleFiles } from '../../android/module-files';

const MAIN_ACTION = 'android.intent.action.MAIN';
const LINK_ACTION = 'android.intent.action.VIEW';
const [, launchIntentsSource] = listFiles(readModuleFiles(), '/LaunchIntents.kt')[0]!;

function readKotlinAction(constantName: string) {
  return new RegExp(`${constantName} = "(.+)"`).exec(launchIntentsSource)![1]!;
}

function createLaunch(action: string | null, isFromHistory = false): Launch {
  return { action, isFromHistory, wasInFront: false };
}

function createAppWindow(pendingLaunch: Launch | null = null) {
  const listeners = new Set<(launch: Launch) => void>();
  const moveTaskToBack = jest.fn(() => Promise.resolve(true));
  const setColorScheme = jest.fn();
  const appWindow = createAndroidAppWindow(
    {
      takeLaunch: () => Promise.resolve(pendingLaunch),
      moveTaskToBack,
      addListener(_eventName, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
    { setColorScheme },
  );
  const emitLaunch = (launch: Launch) => listeners.forEach((listener) => listener(launch));
  return { appWindow, emitLaunch, moveTaskToBack, setColorScheme };
}

test.each([
  ['home', MAIN_ACTION],
  ['widget', readKotlinAction('ACTION_OPEN_FROM_WIDGET')],
  ['tile', readKotlinAction('ACTION_OPEN_ACTIVATOR')],
  ['notif', readKotlinAction('ACTION_OPEN_FROM_NOTIFICATION')],
])('a cold start has the origin %s for %s', async (origin, action) => {
  expect(await createAppWindow(createLaunch(action)).appWindow.takeLaunchOrigin()).toBe(origin);
});

test.each([
  ['a link', createLaunch(LINK_ACTION)],
  ['an alert', createLaunch(readKotlinAction('ACTION_OPEN_APP'))],
  ['an intent without an action', createLaunch(null)],
  ['a return from the recent apps', createLaunch(MAIN_ACTION, true)],
  ['a launch that was already taken', null],
])('%s has no origin', async (_description, launch) => {
  expect(await createAppWindow(launch).appWindow.takeLaunchOrigin()).toBeNull();
});

test('a warm start reports its origin to the subscriber', () => {
  const { appWindow, emitLaunch } = createAppWindow();
  const listener = jest.fn();
  appWindow.subscribeToLaunches(listener);
  emitLaunch(createLaunch(MAIN_ACTION));
  expect(listener.mock.calls).toEqual([['home', false]]);
});

test('a warm start reports that the app was already in front', () => {
  const { appWindow, emitLaunch } = createAppWindow();
  const listener = jest.fn();
  appWindow.subscribeToLaunches(listener);
  emitLaunch({ ...createLaunch(readKotlinAction('ACTION_OPEN_ACTIVATOR')), wasInFront: true });
  expect(listener.mock.calls).toEqual([['tile', true]]);
});

test('a warm start by a link is not reported', () => {
  const { appWindow, emitLaunch } = createAppWindow();
  const listener = jest.fn();
  appWindow.subscribeToLaunches(listener);
  emitLaunch(createLaunch(LINK_ACTION));
  expect(listener).not.toHaveBeenCalled();
});

test('a warm start is not reported after unsubscribing', () => {
  const { appWindow, emitLaunch } = createAppWindow();
  const listener = jest.fn();
  const unsubscribe = appWindow.subscribeToLaunches(listener);
  unsubscribe();
  emitLaunch(createLaunch(MAIN_ACTION));
  expect(listener).not.toHaveBeenCalled();
});

test('moveToBack moves the task to the back', async () => {
  const { appWindow, moveTaskToBack } = createAppWindow();
  await appWindow.moveToBack();
  expect(moveTaskToBack).toHaveBeenCalledTimes(1);
});

test('moveToBack rejects when Android keeps the window in front', async () => {
  const { appWindow, moveTaskToBack } = createAppWindow();
  moveTaskToBack.mockResolvedValue(false);
  await expect(appWindow.moveToBack()).rejects.toThrow('still in front');
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the colour scheme to %s', (theme, colorScheme) => {
  const { appWindow, setColorScheme } = createAppWindow();
  appWindow.setTheme(theme);
  expect(setColorScheme.mock.calls).toEqual([[colorScheme]]);
});
