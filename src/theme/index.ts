export { durations, opacities, radii, sizes, spacing } from './metrics';
export type { Palette, Tint, Tone } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { typography } from './typography';
export { useIsWideLayout } from './useIsWideLayout';
export { useThemedStyles } from './useThemedStyles';
