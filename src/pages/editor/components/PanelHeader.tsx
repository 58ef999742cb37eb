import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme';

export function PanelHeader({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton
        icon="options-outline"
        label="Back to the list"
        variant="accent"
        onPress={onClose}
      />
      <AppText role="heading" variant="title">
        Attune
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
});
