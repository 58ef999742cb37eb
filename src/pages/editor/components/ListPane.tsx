import type { ReactElement } from 'react';

import { usePreference } from '../business/usePreference';
import { EventList } from './EventList';
import { ProfileList } from './ProfileList';

export function ListPane(): ReactElement {
  const [view] = usePreference('editorView');
  return view === 'profiles' ? <ProfileList /> : <EventList />;
}
