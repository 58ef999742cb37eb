import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/theme';

type ActionCardProps = { icon: IconName; title: string; description: string; children?: ReactNode };

export function ActionCard({ icon, title, description, children }: ActionCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} size="md" tone="accent" />
        <View style={styles.text}>
          <AppText role="heading" variant="rowTitle">
            {title}
          </AppText>
          <AppText variant="secondary" tone="secondary">
            {description}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
