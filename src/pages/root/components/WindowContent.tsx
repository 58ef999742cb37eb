import type { ReactElement } from 'react';

import { Activator } from '@/pages/activator';

import { useWindowContent } from '../business/useWindowContent';
import { AppLayer } from './AppLayer';
import { LaunchIndicator } from './LaunchIndicator';

/** Opened over another app, the Activator is not a route: it leaves the navigation state untouched. */
export function WindowContent(): ReactElement {
  const { content, openEditor, closeWindow } = useWindowContent();
  return (
    <>
      {content === 'loading' && <LaunchIndicator />}
      <AppLayer isVisible={content === 'app'} />
      {content === 'activator' && <Activator onDismiss={closeWindow} onOpenEditor={openEditor} />}
    </>
  );
}
