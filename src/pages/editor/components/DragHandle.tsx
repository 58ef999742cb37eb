import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/Icon';
import { useApp } from '@/hooks/useApp';
import { sizes } from '@/theme';

/** Hidden from screen readers, which reorder through the row's accessibility actions. */
export function DragHandle(): ReactElement {
  const { haptics } = useApp().services;
  const startDrag = useReorderableDrag();

  function handleTouchStart(): void {
    startDrag();
    haptics.playHaptic('dragStart');
  }

  return (
    <View
      testID="drag-handle"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouchStart}
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" size="lg" tone="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
