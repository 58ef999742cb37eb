import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { ReflowRow } from '@/components/ReflowRow';
import { Touchable } from '@/components/Touchable';
import { type Palette, radii, sizes, spacing, useIsLargeText, useThemedStyles } from '@/theme';

import { DragHandle } from './DragHandle';

/** The widths that the card's header leaves free for the control and the drag handle. */
const CONTROL_OVERLAP = sizes.touchTarget + spacing.sm;
const HANDLE_OVERLAP = sizes.touchTarget - spacing.lg;

export type RowPosition = {
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** What a list passes to each of its rows. */
export type ItemRowProps = {
  id: string;
  isSelected: boolean;
  /** Undefined when the row cannot be moved. */
  position: RowPosition | undefined;
  onOpen: (id: string) => void;
  onOpenMenu: (id: string) => void;
};

type ItemCardProps = ItemRowProps & {
  testID: string;
  /** One touch target wide. It is drawn over the pressable card, so that controls never nest. */
  control?: ReactElement;
  footer?: ReactNode;
  children: ReactNode;
};

function listMoveActions({ index, rowCount }: RowPosition) {
  return [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);
}

export function ItemCard(props: ItemCardProps): ReactElement {
  const { id, isSelected, position, onOpen, onOpenMenu, testID, control, footer, children } = props;
  const styles = useThemedStyles(createStyles);
  // With large text the title lies below the icon and the controls, at the card's full width.
  const isLargeText = useIsLargeText();
  const moveActions = position ? listMoveActions(position) : [];
  const controlsWidth = (control ? CONTROL_OVERLAP : 0) + (position ? HANDLE_OVERLAP : 0);

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const moveAction = moveActions.find(({ name }) => name === actionName);
    if (moveAction) position?.onMove(position.index, moveAction.toIndex);
    else onOpenMenu(id);
  }

  return (
    <View testID={testID} style={styles.row}>
      <Touchable
        accessibilityState={{ selected: isSelected }}
        accessibilityActions={[{ name: 'longpress', label: 'More options' }, ...moveActions]}
        onAccessibilityAction={runAction}
        onPress={() => onOpen(id)}
        onLongPress={() => onOpenMenu(id)}
        style={styles.card}
      >
        <View style={[styles.header, !isLargeText && { marginRight: controlsWidth }]}>
          <ReflowRow>{children}</ReflowRow>
        </View>
        {footer}
      </Touchable>
      {isSelected && <View testID="selection-outline" style={styles.outline} />}
      <View
        style={[
          styles.controls,
          !position && styles.controlsInset,
          !footer && !isLargeText && styles.controlsCentered,
        ]}
      >
        {control}
        {position && <DragHandle />}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: { marginBottom: spacing.gap },
    card: {
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    header: { flexDirection: 'row' },
    outline: {
      ...StyleSheet.absoluteFill,
      borderRadius: radii.card,
      borderWidth: sizes.borderStrong,
      borderColor: colors.text.accent,
      pointerEvents: 'none',
    },
    controls: { position: 'absolute', top: spacing.md, right: 0, flexDirection: 'row' },
    controlsCentered: { bottom: spacing.md, alignItems: 'center' },
    controlsInset: { right: spacing.row },
  });
