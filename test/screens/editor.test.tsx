import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTimers, renderApp } from '../support/render-app';

const THREE_PROFILES = { profiles: [{ id: 'Work' }, { id: 'Home' }, { id: 'Car' }] };

const listRowNames = () =>
  screen.getAllByTestId('row-name').map(({ props }) => props.children as string);

async function runAccessibilityAction(name: string, actionName: string) {
  fireEvent(screen.getByText(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}

test('a swipe from the left opens the navigation panel', async () => {
  await renderApp();
  act(() =>
    fireGestureHandler(getByGestureTestId('navigation-panel-swipe'), [
      { x: 5, translationX: 0 },
      { x: 150, translationX: 145 },
      { x: 320, translationX: 315, velocityX: 900 },
    ]),
  );
  await advanceTimers();
  expect(screen.getByText('Events enabled', { includeHiddenElements: true })).toBeTruthy();
});

test('an accessibility action moves a profile', async () => {
  await renderApp({ seed: THREE_PROFILES });
  await runAccessibilityAction('Car', 'moveUp');
  expect(listRowNames()).toEqual(['Work', 'Car', 'Home']);
});

test('an accessibility action opens the menu of a row', async () => {
  await renderApp({ seed: THREE_PROFILES });
  await runAccessibilityAction('Car', 'longpress');
  expect(screen.getByText('Duplicate')).toBeTruthy();
});

test('a drag starts with haptic feedback', async () => {
  const playHaptic = jest.fn();
  await renderApp({ seed: THREE_PROFILES, services: { haptics: { playHaptic } } });
  const [handle] = screen.getAllByTestId('drag-handle', { includeHiddenElements: true });
  fireEvent(handle!, 'responderGrant');
  expect(playHaptic.mock.calls).toEqual([['dragStart']]);
});

test('an activation gives haptic feedback', async () => {
  const playHaptic = jest.fn();
  await renderApp({
    seed: THREE_PROFILES,
    state: { launchOrigin: 'tile' },
    services: { haptics: { playHaptic } },
  });
  fireEvent.press(screen.getByText('Home'));
  await advanceTimers();
  expect(playHaptic.mock.calls).toEqual([['activation']]);
});

test('the hardware back button asks before it leaves a changed form', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { router } = await renderApp({ seed: THREE_PROFILES, route: '/profile/Home' });
  fireEvent.changeText(screen.getByDisplayValue('Home'), 'Cottage');
  await advanceTimers();

  const [, pressBack] = addEventListener.mock.calls.at(-1)!;
  act(() => void pressBack({ type: 'hardwareBackPress', timeStamp: 0 }));
  await advanceTimers();
  expect(screen.getByText('Discard changes?')).toBeTruthy();
  expect(router.getPathname()).toBe('/profile/Home');
});
