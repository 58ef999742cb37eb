import { PROFILE_COLORS } from '@/domain/profiles/appearance';
import { palettes, type Palette, type Tone } from '@/theme/palettes';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ canvas, card, subtle, accent, hero, tint, text }: Palette) {
  const surfaces = [canvas, card, subtle];
  const backgroundsByTone: Record<Tone, string[]> = {
    primary: [...surfaces, ...Object.values(tint)],
    secondary: [...surfaces, ...Object.values(tint)],
    accent: [...surfaces, tint.accent],
    warning: [...surfaces, tint.warning],
    info: [...surfaces, tint.info],
    danger: [...surfaces, tint.danger],
    onAccent: [accent],
    onHero: [hero],
    onHeroSecondary: [hero],
  };
  return Object.entries(backgroundsByTone).flatMap(([tone, backgrounds]) =>
    backgrounds.map((background) => ({
      tone,
      background,
      ratio: getContrastRatio(text[tone as Tone], background),
    })),
  );
}

test('black on white has the maximum contrast ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test('every text tone has a contrast of at least 4.5 on each of its backgrounds', () => {
    expect(listTextPairs(palette).filter(({ ratio }) => !(ratio >= 4.5))).toEqual([]);
  });

  test('a profile glyph has a contrast of at least 3 on every profile colour', () => {
    const ratios = PROFILE_COLORS.map((color) => getContrastRatio(palette.glyph, color));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
  });
});
