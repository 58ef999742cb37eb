import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { screenColumnStyle } from './useScreenContentStyle';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  titleVariant?: 'heading' | 'title';
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  titleVariant = 'heading',
  onBack,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[screenColumnStyle, styles.header]}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" variant="outlined" onPress={onBack} />
      )}
      {leading}
      <View style={styles.titles}>
        <AppText role="heading" variant={titleVariant} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" tone="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, minHeight: sizes.button, justifyContent: 'center' },
});
