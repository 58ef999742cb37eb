import without from 'lodash/without';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { SourceType } from '@/domain/triggers/source-state';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';
import { spacing } from '@/theme';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { createSampleReadings } from '../../sample-phone';
import { Select } from '../components/Select';
import { usePhone } from '../phone-context';
import { listNamedOptions, type SourceControlProps } from './source-control';

const STATUS_LABELS = { available: 'Working', noAnswer: 'No answer', unsupported: 'Not supported' };

type Status = keyof typeof STATUS_LABELS;

const STATUS_OPTIONS = listNamedOptions(['available', 'noAnswer', 'unsupported'], STATUS_LABELS);

type SourceCardProps<Type extends SourceType> = {
  type: Type;
  Control: ComponentType<SourceControlProps<Type>>;
};

export function SourceCard<Type extends SourceType>({
  type,
  Control,
}: SourceCardProps<Type>): ReactElement {
  const phone = usePhone();
  const reading = usePhoneState(phone, 'readings')[type];
  const unsupportedSources = usePhoneState(phone, 'unsupportedSources');
  const { label, icon } = TRIGGER_TYPE_TEXTS[type];
  const answerStatus = reading ? 'available' : 'noAnswer';
  const status = unsupportedSources.includes(type) ? 'unsupported' : answerStatus;

  function changeStatus(nextStatus: Status): void {
    if (nextStatus === 'unsupported') {
      phone.updateState({ unsupportedSources: [...unsupportedSources, type] });
      return;
    }
    const answer =
      reading ??
      createSampleReadings(phone.services.clock.getNowMs(), phone.getState().deviceValues)[type];
    void phone.setReading(type, nextStatus === 'available' ? answer : null);
    phone.updateState({ unsupportedSources: without(unsupportedSources, type) });
  }

  return (
    <View role="group" aria-label={`${label} source`}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Icon name={icon} />
          <AppText variant="rowTitle" style={styles.title}>
            {label}
          </AppText>
          <Select
            label={`${label} status`}
            options={STATUS_OPTIONS}
            value={status}
            onChange={changeStatus}
          >
            <Badge
              label={STATUS_LABELS[status]}
              icon="chevron-down"
              tone={status === 'available' ? 'neutral' : 'warning'}
            />
          </Select>
        </View>
        {reading && status === 'available' && (
          <Control reading={reading} onChange={(changed) => void phone.setReading(type, changed)} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
