import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

import { AppIcon } from '../components/AppIcon';
import { WrapRow } from '../components/WrapRow';
import type { DeviceShape } from '../device/device-shape';

const KIND_OPTIONS = [
  { value: 'phone', label: 'Phone' },
  { value: 'tablet', label: 'Tablet' },
] as const;

type ToolbarProps = {
  shape: DeviceShape;
  onShapeChange: (shape: DeviceShape) => void;
  children: ReactNode;
};

export function Toolbar({ shape, onShapeChange, children }: ToolbarProps): ReactElement {
  return (
    <WrapRow>
      <View style={styles.title}>
        <AppIcon />
        <AppText role="heading" variant="heading">
          Simulator
        </AppText>
      </View>
      <SegmentedControl
        label="Device"
        options={KIND_OPTIONS}
        value={shape.kind}
        onChange={(kind) => onShapeChange({ kind, isRotated: false })}
      />
      <Chip
        icon="sync"
        label="Rotate"
        onPress={() => onShapeChange({ ...shape, isRotated: !shape.isRotated })}
      />
      {children}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
