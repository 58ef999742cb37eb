import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import { useCloseScreen } from '@/pages/common/useCloseScreen';

export function ActivatorPage(): ReactElement {
  return (
    <Sheet isOpen title="Switch profile" onClose={useCloseScreen()}>
      {null}
    </Sheet>
  );
}
