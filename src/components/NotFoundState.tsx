import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

type NotFoundStateProps = { title: string; description?: string; onBack: () => void };

export function NotFoundState({
  title,
  description = 'It may have been deleted.',
  onBack,
}: NotFoundStateProps): ReactElement {
  return (
    <EmptyState
      icon="search"
      title={title}
      description={description}
      action={{ label: 'Go back', onPress: onBack }}
    />
  );
}
