import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { waitFor } from 'xstate';

import { getState } from '@/engine/store';
import { useApp } from '@/hooks/useApp';
import { returnToEditor } from '@/pages/common/returnToEditor';
import type { LaunchOrigin } from '@/ports/app-window';

/** `none` lasts from the closing of a standalone Activator until the window is in front again. */
type WindowContent = 'loading' | 'app' | 'activator' | 'none';

type WindowControl = {
  content: WindowContent;
  openEditor: () => void;
  closeWindow: () => void;
};

/** First route segments that a launch leaves open, because they can hold unsaved edits. */
const FORM_SEGMENTS: readonly string[] = ['(editor)', 'template'];

/** Starts the engine, and chooses what the window shows from what opened it. */
export function useWindowContent(): WindowControl {
  const { engine, services } = useApp();
  const { appWindow } = services;
  const [content, setContent] = useState<WindowContent>('loading');
  const [segment = '(editor)']: readonly string[] = useSegments();

  const replaceContent = (expected: WindowContent, next: WindowContent): void =>
    setContent((current) => (current === expected ? next : current));

  function openEditor(): void {
    if (!FORM_SEGMENTS.includes(segment)) returnToEditor();
    setContent('app');
  }

  function closeWindow(): void {
    setContent('none');
    appWindow.moveToBack().catch(() => replaceContent('none', 'app'));
  }

  const showLaunchTarget = useEffectEvent((origin: LaunchOrigin | null, wasInFront: boolean) => {
    if (origin === null) return replaceContent('loading', 'app');
    const { launchTargets } = getState(engine.store).data.appSettings;
    if (origin !== 'tile' && launchTargets[origin] === 'editor') return openEditor();
    if (wasInFront && content === 'app') return router.navigate('/activator');
    if (segment === 'activator') returnToEditor();
    setContent('activator');
  });

  useEffect(() => {
    void engine.start();
    // `start` resolves only after its device writes; the launch targets are known earlier.
    const loading = waitFor(engine.store, ({ context }) => context.isLoaded);
    const handleLaunch = (origin: LaunchOrigin | null, wasInFront = false): void =>
      void loading.then(() => showLaunchTarget(origin, wasInFront));

    const unsubscribe = appWindow.subscribeToLaunches(handleLaunch);
    appWindow.takeLaunchOrigin().then(handleLaunch, () => handleLaunch(null));
    return unsubscribe;
  }, [engine, appWindow]);

  // A link, an alert or the recent apps bring the window to the front without a launch origin,
  // and must find the app there, not an Activator that the owner left.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') replaceContent('activator', 'none');
      if (state === 'active') replaceContent('none', 'app');
    });
    return () => subscription.remove();
  }, []);

  return { content, openEditor, closeWindow };
}
