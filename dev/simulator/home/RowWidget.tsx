import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

import { ActiveProfileIcon } from './ActiveProfileIcon';
import type { WidgetProps } from './widget';

export function RowWidget({ snapshot, onOpen }: WidgetProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow
        accessibilityLabel="One-row widget"
        title={snapshot.title}
        subtitle={snapshot.subtitle}
        leading={<ActiveProfileIcon snapshot={snapshot} />}
        onPress={onOpen}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, justifyContent: 'center', padding: 0 } });
