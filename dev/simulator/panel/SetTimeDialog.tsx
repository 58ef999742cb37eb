import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { DateTimeInput } from '../../system-ui/DateTimeInput';
import { DialogFrame } from '../../system-ui/DialogFrame';
import { usePhone } from '../phone-context';

export function SetTimeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const phone = usePhone();
  const [time, setTime] = useState(() =>
    format(phone.services.clock.getNowMs(), "yyyy-MM-dd'T'HH:mm"),
  );
  const timeMs = Date.parse(time);

  function submitTime(): void {
    void phone.clock.setTime(timeMs);
    onClose();
  }

  return (
    <DialogFrame
      title="Set date and time"
      onCancel={onClose}
      action={{ label: 'Set', onPress: submitTime, isDisabled: Number.isNaN(timeMs) }}
    >
      <DateTimeInput type="datetime-local" label="Date and time" value={time} onChange={setTime} />
    </DialogFrame>
  );
}
