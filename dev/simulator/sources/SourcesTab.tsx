import type { ReactElement } from 'react';

import type { SourceType } from '@/domain/triggers/source-state';

import { CONNECTION_CONTROLS } from './connection-controls';
import { DEVICE_CONTROLS } from './device-controls';
import { MESSAGE_CONTROLS } from './message-controls';
import { SCHEDULE_CONTROLS } from './schedule-controls';
import type { SourceControls } from './source-control';
import { SourceCard } from './SourceCard';

const { battery, ...otherDeviceControls } = DEVICE_CONTROLS;

/** In display order. */
const CONTROLS: SourceControls<SourceType> = {
  battery,
  ...CONNECTION_CONTROLS,
  ...otherDeviceControls,
  ...SCHEDULE_CONTROLS,
  ...MESSAGE_CONTROLS,
};

function renderSource<Type extends SourceType>(type: Type): ReactElement {
  return <SourceCard<Type> key={type} type={type} Control={CONTROLS[type]} />;
}

export function SourcesTab(): ReactElement {
  return <>{(Object.keys(CONTROLS) as SourceType[]).map(renderSource)}</>;
}
