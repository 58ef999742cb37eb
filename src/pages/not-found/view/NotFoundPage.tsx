import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

export function NotFoundPage(): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Screen title="Attune" onBack={closeScreen}>
      <NotFoundState
        title="Page not found"
        description="This link does not lead anywhere in Attune."
        onBack={closeScreen}
      />
    </Screen>
  );
}
