import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { type Palette, radii, sizes, spacing, useThemedStyles } from '@/theme';

type DialogFrameProps = {
  title: string;
  onCancel: () => void;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  children: ReactNode;
};

export function DialogFrame({ title, onCancel, action, children }: DialogFrameProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <View>
            <AppText variant="caption" tone="secondary">
              Simulated system dialog
            </AppText>
            <AppText variant="heading">{title}</AppText>
          </View>
          <ScrollView>{children}</ScrollView>
          <View style={styles.actions}>
            <Button label="Cancel" variant="text" size="compact" onPress={onCancel} />
            {action && <Button size="compact" {...action} />}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.overlay,
    },
    dialog: {
      width: '100%',
      maxWidth: sizes.dialogMaxWidth,
      maxHeight: '100%',
      gap: spacing.md,
      padding: spacing.xl,
      borderRadius: radii.hero,
      backgroundColor: colors.card,
    },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: spacing.sm,
    },
  });
