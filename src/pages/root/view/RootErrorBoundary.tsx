import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

import { AppProviders } from '../components/AppProviders';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <Screen title="Attune">
        <EmptyState
          icon="alert-circle"
          title="Something went wrong"
          description="Attune could not show this screen. Your saved profiles and events are safe, and events keep running."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Screen>
    </AppProviders>
  );
}
