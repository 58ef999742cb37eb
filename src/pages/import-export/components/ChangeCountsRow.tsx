import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import type { ChangeCounts } from '@/domain/backup/apply-backup';
import { spacing } from '@/theme';

const CHANGES = [
  { field: 'addedCount', verb: 'added', tone: 'accent' },
  { field: 'updatedCount', verb: 'updated', tone: 'info' },
  { field: 'removedCount', verb: 'removed', tone: 'danger' },
] as const;

type ChangeCountsRowProps = { label: string; counts: ChangeCounts };

export function ChangeCountsRow({ label, counts }: ChangeCountsRowProps): ReactElement {
  const changes = CHANGES.filter(({ field }) => counts[field] > 0);
  return (
    <View role="group" aria-label={label}>
      <Row>
        <AppText variant="bodyStrong">{label}</AppText>
        <View style={styles.badges}>
          {changes.length === 0 && <AppText tone="secondary">No change</AppText>}
          {changes.map(({ field, verb, tone }) => (
            <Badge
              key={field}
              tone={tone}
              label={`${counts[field].toLocaleString('en')} ${verb}`}
            />
          ))}
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
