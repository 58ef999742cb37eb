import type { ReactElement } from 'react';

import { AppProviders } from '../components/AppProviders';
import { WindowContent } from '../components/WindowContent';

export function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <WindowContent />
    </AppProviders>
  );
}
