import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';

import { ShizukuSetup } from './ShizukuSetup';

type ShizukuSheetProps = { isOpen: boolean; onClose: () => void };

export function ShizukuSheet({ isOpen, onClose }: ShizukuSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Switch radios without a tap">
      <ShizukuSetup />
    </Sheet>
  );
}
