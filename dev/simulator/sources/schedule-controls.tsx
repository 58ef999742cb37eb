import { addHours } from 'date-fns/addHours';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { MINUTE_MS, toTimestamp } from '@/domain/timestamps';
import { getNextClockTimeMs } from '@/domain/triggers/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/text/time-text';

import { SAMPLE_CATALOGS } from '../../sample-catalogs';
import { DateTimeInput } from '../../system-ui/DateTimeInput';
import { WrapRow } from '../components/WrapRow';
import type { SourceControlProps, SourceControls } from './source-control';

function CalendarControl({ reading, onChange }: SourceControlProps<'calendar'>): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const locale = useLocale();
  const [title, setTitle] = useState('Review');
  const upcomingEntries = reading.entries.filter(({ endAt }) => Date.parse(endAt) > nowMs);
  const [nextEntry] = upcomingEntries;

  function addEntry(calendarId: string): void {
    const times = { startAt: toTimestamp(nowMs), endAt: addHours(nowMs, 1).toISOString() };
    onChange({
      entries: [{ calendarId, title, ...times, isAllDay: false, isBusy: true }, ...upcomingEntries],
    });
  }

  return (
    <>
      <TextField
        label="Title of a one-hour entry that starts now"
        value={title}
        onChangeText={setTitle}
        hint={
          nextEntry
            ? `Next: ${nextEntry.title} ${formatMoment(Date.parse(nextEntry.startAt), nowMs, locale)}`
            : 'The calendar is empty'
        }
      />
      <WrapRow>
        {SAMPLE_CATALOGS.calendars.map(({ id, name }) => (
          <Chip key={id} label={`Add to ${name}`} onPress={() => addEntry(id)} />
        ))}
        {nextEntry && (
          <Chip
            label="Remove next"
            onPress={() => onChange({ entries: upcomingEntries.slice(1) })}
          />
        )}
      </WrapRow>
    </>
  );
}

function AlarmControl({ reading, onChange }: SourceControlProps<'alarm'>): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const locale = useLocale();
  const [time, setTime] = useState('07:00');
  const alarmMs = reading.nextAlarmAt === null ? null : Date.parse(reading.nextAlarmAt);

  function setAlarm(): void {
    onChange({ nextAlarmAt: toTimestamp(getNextClockTimeMs(time, nowMs)) });
  }

  return (
    <>
      <WrapRow>
        <DateTimeInput type="time" label="Alarm time" value={time} onChange={setTime} />
        {time !== '' && <Chip label="Set alarm" icon="alarm" onPress={setAlarm} />}
        {alarmMs !== null && (
          <Chip label="Clear alarm" onPress={() => onChange({ nextAlarmAt: null })} />
        )}
      </WrapRow>
      <AppText variant="secondary" tone="secondary">
        {alarmMs === null ? 'No alarm is set' : `Alarm ${formatMoment(alarmMs, nowMs, locale)}`}
      </AppText>
    </>
  );
}

export const SCHEDULE_CONTROLS: SourceControls<'calendar' | 'alarm'> = {
  calendar: CalendarControl,
  alarm: AlarmControl,
};
