import type { ReactElement } from 'react';

import { returnToEditor } from '@/pages/common/returnToEditor';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

import { Activator } from './Activator';

/** The Activator opened inside the app, over the screen that opened it. */
export function ActivatorPage(): ReactElement {
  return <Activator onDismiss={useCloseScreen()} onOpenEditor={returnToEditor} />;
}
