import type { ViewStyle } from 'react-native';

import { sizes } from '@/theme';

export type TileSize = keyof typeof sizes.tile;

export const TILE_ICON_SIZES = { xs: 'xs', sm: 'md', md: 'lg', lg: 'lg', xl: 'xl' } as const;

const CORNER_RATIO = 0.31;

export function getTileStyle(size: TileSize, backgroundColor: string): ViewStyle {
  const side = sizes.tile[size];
  return {
    width: side,
    height: side,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: side * CORNER_RATIO,
    backgroundColor,
  };
}
