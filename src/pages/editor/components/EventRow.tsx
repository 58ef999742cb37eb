import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ProfileIcon } from '@/components/ProfileIcon';
import { Toggle } from '@/components/Toggle';
import { WarningBadge } from '@/components/WarningBadge';
import { indexById } from '@/domain/collections';
import type { Trigger } from '@/domain/triggers/trigger';
import { useAccess } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { EventStateBadge } from '@/pages/common/EventStateBadge';
import { reportEditResult } from '@/pages/common/reportEditResult';
import { formatEventSummary } from '@/text/editor-text';
import type { TriggerTextContext } from '@/text/trigger-text';
import { spacing } from '@/theme';

import { getAccessWarning } from '../business/access-warning';
import { ItemCard, type ItemRowProps } from './ItemCard';
import { ItemTitle } from './ItemTitle';
import { TriggerChips } from './TriggerChips';

type EventRowProps = ItemRowProps & {
  /** The event's enabled triggers. */
  triggers: readonly Trigger[] | undefined;
  textContext: TriggerTextContext;
};

export function EventRow({
  triggers = [],
  textContext,
  ...rowProps
}: EventRowProps): ReactElement | null {
  const { engine } = useApp();
  const { getTriggerAccess } = useAccess();
  const event = useEngineState(({ data }) => indexById(data.events).get(rowProps.id));
  const profilesById = useEngineState(({ data }) => indexById(data.profiles));
  if (!event) return null;

  const startProfile = profilesById.get(event.startProfileId ?? '');
  const summary = formatEventSummary(event, {
    startName: startProfile?.name,
    endName: profilesById.get(event.endProfileId ?? '')?.name,
  });
  const warning = getAccessWarning(triggers.map(({ type }) => getTriggerAccess(type)));

  const control = (
    <Toggle
      label={`Enable ${event.name}`}
      value={event.state !== 'stopped'}
      onChange={(isOn) => void engine.setEventEnabled(event.id, isOn).then(reportEditResult)}
    />
  );
  const footer = (
    <View style={styles.footer}>
      <View style={styles.status}>
        <EventStateBadge event={event} />
        {warning !== null && <WarningBadge label={warning} />}
      </View>
      <TriggerChips triggers={triggers} textContext={textContext} />
    </View>
  );

  return (
    <ItemCard testID="event-row" control={control} footer={footer} {...rowProps}>
      {startProfile ? (
        <ProfileIcon icon={startProfile.icon} color={startProfile.color} />
      ) : (
        <IconTile icon="flash" size="md" tone="secondary" />
      )}
      <ItemTitle
        name={event.name}
        summary={summary}
        summaryTone={startProfile ? 'secondary' : 'warning'}
      />
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
  status: { flexDirection: 'row', flexGrow: 1, gap: spacing.xs },
});
