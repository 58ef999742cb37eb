export { durations, opacities, radii, sizes, spacing } from './metrics';
export type { Palette, Tint, Tone } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { getMaxFontScale, type TextVariant, typography } from './typography';
export { useIsLargeText } from './useIsLargeText';
export { useIsWideLayout } from './useIsWideLayout';
export { useThemedStyles } from './useThemedStyles';
