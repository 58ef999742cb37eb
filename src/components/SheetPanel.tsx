import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, sizes, spacing } from '@/theme';

import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: durations.sheet };
/** The sheet pans only on a vertical drag, which leaves horizontal drags to sliders. */
const PAN_THRESHOLD: [number, number] = [-spacing.sm, spacing.sm];

export type SheetPanelProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Fills the window instead of fitting the content. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function SheetPanel({
  isOpen,
  onClose,
  isFullHeight = false,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const [dismissCount, setDismissCount] = useState(0);

  // Depending on `dismissCount` restores a dragged-down sheet whose caller keeps it open.
  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen, dismissCount]);

  function handleDismiss(): void {
    if (!isOpen) return;
    setDismissCount((count) => count + 1);
    onClose();
  }

  return (
    <>
      <SheetBackdrop animatedIndex={animatedIndex} onPress={onClose} />
      <View style={[styles.column, { marginTop: insets.top + spacing.xl }]}>
        <BottomSheet
          ref={sheetRef}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          activeOffsetY={PAN_THRESHOLD}
          failOffsetX={PAN_THRESHOLD}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={handleDismiss}
        >
          {children}
        </BottomSheet>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
