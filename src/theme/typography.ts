import type { TextStyle } from 'react-native';

export const typography = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Row titles and smaller text reach 200%. Headings stop here, so that a word fits a 320 dp header. */
const MAX_FONT_SIZE = 32;

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SIZE / typography[variant].fontSize;
}
