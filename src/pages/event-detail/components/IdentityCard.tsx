import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { NameField } from '@/components/NameField';
import { Toggle } from '@/components/Toggle';
import { indexById } from '@/domain/collections';
import { combineMatches, type Match } from '@/domain/triggers/match-trigger';
import { useEngineState } from '@/hooks/useEngineState';
import { EventStateBadge } from '@/pages/common/EventStateBadge';
import { formatMatchCount } from '@/text/trigger-text';
import { spacing } from '@/theme';

import type { EventControl } from '../business/useEventForm';

type IdentityCardProps = { control: EventControl; eventId: string; matches: Match[] };

export function IdentityCard({ control, eventId, matches }: IdentityCardProps): ReactElement {
  const savedEvent = useEngineState(({ data }) => indexById(data.events).get(eventId));
  const eventsEnabled = useEngineState(({ data }) => data.appSettings.eventsEnabled);
  const matchMode = useWatch({ control, name: 'matchMode' });
  const isMatched = combineMatches(matches, matchMode) === 'matched';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <NameField
              ref={field.ref}
              placeholder="Event name"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="isEnabled"
          render={({ field }) => (
            <Toggle label="Event enabled" value={field.value} onChange={field.onChange} />
          )}
        />
      </View>
      <View style={[styles.row, styles.status]}>
        {savedEvent ? <EventStateBadge event={savedEvent} /> : <Badge label="Not saved" />}
        {!eventsEnabled && <Badge label="Events are off" tone="warning" />}
        <AppText
          variant="secondary"
          tone={isMatched ? 'accent' : 'secondary'}
          style={styles.summary}
        >
          {formatMatchCount(matches)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flexWrap: 'wrap' },
  summary: { flexShrink: 1 },
});
