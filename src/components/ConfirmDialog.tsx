import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radii, sizes, spacing, useThemedStyles, type Palette } from '@/theme';

import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Names listed below the message. */
  items?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  items = [],
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  if (!isOpen) return null;
  return (
    <AppModal title={title} onRequestClose={onCancel}>
      <SafeAreaView style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <ScrollView persistentScrollbar contentContainerStyle={styles.group}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {!!message && <AppText tone="secondary">{message}</AppText>}
            {items.map((item, index) => (
              <View key={index} style={styles.item}>
                <AppText aria-hidden tone="secondary">
                  •
                </AppText>
                <AppText variant="bodyStrong" style={styles.itemText}>
                  {item}
                </AppText>
              </View>
            ))}
          </ScrollView>
          <View style={styles.group}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </View>
      </SafeAreaView>
    </AppModal>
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
      flexShrink: 1,
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    group: { gap: spacing.sm },
    item: { flexDirection: 'row', gap: spacing.sm },
    itemText: { flex: 1 },
  });
