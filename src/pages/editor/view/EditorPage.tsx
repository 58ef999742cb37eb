import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/theme';

import { EmptyDetailPane } from '../components/EmptyDetailPane';
import { ListPane } from '../components/ListPane';

/** The first screen of the panes' stack. In the wide layout the list stands beside that stack. */
export function EditorPage(): ReactElement {
  return useIsWideLayout() ? <EmptyDetailPane /> : <ListPane />;
}
