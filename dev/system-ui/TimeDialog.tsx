import { type ReactElement, useState } from 'react';

import type { OpenDialog } from '../browser-phone/dialog-controller';
import { DateTimeInput } from './DateTimeInput';
import { DialogFrame } from './DialogFrame';

export function TimeDialog({ argument, submit }: OpenDialog<'pickTime'>): ReactElement {
  const [time, setTime] = useState(argument ?? '');
  return (
    <DialogFrame
      title="Select time"
      onCancel={() => submit(null)}
      action={{ label: 'OK', onPress: () => submit(time), isDisabled: time === '' }}
    >
      <DateTimeInput type="time" label="Time" value={time} onChange={setTime} />
    </DialogFrame>
  );
}
