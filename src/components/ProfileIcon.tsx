import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { getTileStyle, TILE_ICON_SIZES, type TileSize } from './tile';

type ProfileIconProps = { icon: IconName; color: string; size?: TileSize };

export function ProfileIcon({ icon, color, size = 'md' }: ProfileIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={getTileStyle(size, color)}>
      <Icon name={icon} size={TILE_ICON_SIZES[size]} color={colors.glyph} />
    </View>
  );
}
