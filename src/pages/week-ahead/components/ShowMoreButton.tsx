import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

type ShowMoreButtonProps = { hiddenCount: number; onPress: () => void };

export function ShowMoreButton({ hiddenCount, onPress }: ShowMoreButtonProps): ReactElement | null {
  if (hiddenCount === 0) return null;
  return <Button variant="text" label={`Show more (${hiddenCount})`} onPress={onPress} />;
}
