import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { MINUTE_MS, SECOND_MS } from '@/domain/timestamps';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/text/time-text';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { WrapRow } from '../components/WrapRow';
import { usePhone } from '../phone-context';
import { SetTimeDialog } from './SetTimeDialog';

const STEPS = [
  { label: '+1 min', minuteCount: 1 },
  { label: '+15 min', minuteCount: 15 },
  { label: '+1 hour', minuteCount: 60 },
  { label: '+1 day', minuteCount: 24 * 60 },
];

export function ClockCard(): ReactElement {
  const phone = usePhone();
  const nowMs = useNow(SECOND_MS);
  const locale = usePhoneState(phone, 'locale');
  const isClockRunning = usePhoneState(phone, 'isClockRunning');
  const alarmMs = usePhoneState(phone, 'alarmMs');
  const isAlarmArmed = usePhoneState(phone, 'isAlarmArmed');
  const [isSettingTime, setIsSettingTime] = useState(false);

  const advanceBy = (minuteCount: number): void =>
    void phone.clock.advanceTo(phone.services.clock.getNowMs() + minuteCount * MINUTE_MS);

  return (
    <Card style={styles.card}>
      <WrapRow>
        <View role="timer" style={styles.time}>
          <AppText variant="title">{format(nowMs, 'HH:mm:ss')}</AppText>
          <AppText variant="secondary" tone="secondary">
            {format(nowMs, 'EEEE d MMMM yyyy')}
          </AppText>
        </View>
        <Chip
          label={isClockRunning ? 'Freeze clock' : 'Run clock'}
          icon={isClockRunning ? 'pause' : 'play'}
          onPress={() => phone.clock.setRunning(!isClockRunning)}
        />
      </WrapRow>
      <WrapRow>
        {STEPS.map(({ label, minuteCount }) => (
          <Chip key={label} label={label} onPress={() => advanceBy(minuteCount)} />
        ))}
      </WrapRow>
      <WrapRow>
        <Chip label="Set time" icon="time" onPress={() => setIsSettingTime(true)} />
        {isAlarmArmed && alarmMs !== null && (
          <Chip
            label={`Jump to wake-up ${formatMoment(alarmMs, nowMs, locale)}`}
            icon="play-skip-forward"
            onPress={() => void phone.clock.advanceTo(alarmMs)}
          />
        )}
      </WrapRow>
      {isSettingTime && <SetTimeDialog onClose={() => setIsSettingTime(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 }, time: { flex: 1 } });
