import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type EmptyStateProps = {
  title: string;
  description?: string;
  illustration?: ReactNode;
  icon?: IconName;
  action?: ButtonProps;
};

export function EmptyState({
  title,
  description,
  illustration,
  icon,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {illustration ?? (icon && <IconTile icon={icon} size="xl" tone="secondary" />)}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={illustration ? 'title' : 'heading'}
          style={styles.centered}
        >
          {title}
        </AppText>
        {!!description && (
          <AppText tone="secondary" style={styles.centered}>
            {description}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.gap,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.lg },
  centered: { textAlign: 'center' },
  action: { alignSelf: 'stretch' },
});
