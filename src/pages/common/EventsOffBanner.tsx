import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useApp } from '@/hooks/useApp';

import { reportEditResult } from './reportEditResult';

export function EventsOffBanner(): ReactElement {
  const { engine } = useApp();
  const enableEvents = (): void => void engine.setEventsEnabled(true).then(reportEditResult);
  return (
    <Banner
      icon="pause-circle"
      title="Events are off"
      message="None will start until you turn them on."
      actions={[{ label: 'Turn on', accessibilityLabel: 'Turn on events', onPress: enableEvents }]}
    />
  );
}
