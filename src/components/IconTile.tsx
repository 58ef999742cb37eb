import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { getTileStyle, TILE_ICON_SIZES, type TileSize } from './tile';

type IconTileProps = { icon: IconName; size?: TileSize; tone?: Tone };

export function IconTile({ icon, size = 'sm', tone }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={getTileStyle(size, colors.subtle)}>
      <Icon name={icon} size={TILE_ICON_SIZES[size]} tone={tone} />
    </View>
  );
}
