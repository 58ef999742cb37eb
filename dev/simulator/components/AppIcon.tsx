import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { getTileStyle, TILE_ICON_SIZES, type TileSize } from '@/components/tile';
import { useTheme } from '@/theme';

export function AppIcon({ size = 'sm' }: { size?: TileSize }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={getTileStyle(size, colors.accent)}>
      <Icon name="options" size={TILE_ICON_SIZES[size]} tone="onAccent" />
    </View>
  );
}
