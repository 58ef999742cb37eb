import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme';

const ICONS = { warning: 'warning', info: 'information-circle' } as const;

type RowNoteProps = { tone: keyof typeof ICONS; text: string; action?: ButtonProps };

/** A line below a row, with an optional button. */
export function RowNote({ tone, text, action }: RowNoteProps): ReactElement {
  return (
    <View style={[styles.note, !action && styles.withoutAction]}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} size="sm" tone={tone} />
        <AppText variant="secondary" tone={tone} style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && <Button {...action} variant="secondary" size="compact" />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.row,
    paddingBottom: spacing.xs,
  },
  withoutAction: { paddingBottom: spacing.row },
  // The button drops below the message when it would take more than the rest of the line.
  message: {
    flexGrow: 1,
    flexBasis: '62%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
