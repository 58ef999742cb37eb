import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

import { ActiveProfileIcon } from './ActiveProfileIcon';
import type { WidgetProps } from './widget';

export function IconWidget({ snapshot, onOpen }: WidgetProps): ReactElement {
  return (
    <Touchable aria-label="Icon widget" onPress={onOpen}>
      <Card style={styles.card}>
        <ActiveProfileIcon snapshot={snapshot} />
        <AppText variant="caption" numberOfLines={1}>
          {snapshot.activeProfileId === null ? 'No profile' : snapshot.title}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
});
