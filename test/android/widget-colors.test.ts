import { palettes } from '@/theme/palettes';

import { readModuleFiles, RESOURCE_DIRECTORY } from './module-files';

const colorsXml = readModuleFiles()[`${RESOURCE_DIRECTORY}/values/colors.xml`] ?? '';
const widgetColors = Object.fromEntries(
  [...colorsXml.matchAll(/name="(\w+)">(#\w+)</g)].map(
    ([, name, value]) => [name!, value] as const,
  ),
);

test.each(['light', 'dark'] as const)('the widgets use the %s palette of the app', (scheme) => {
  const { accent, card, border, text, tint } = palettes[scheme];
  expect(widgetColors).toMatchObject({
    attune_accent: accent,
    attune_on_accent: text.onAccent,
    [`attune_${scheme}_card`]: card,
    [`attune_${scheme}_border`]: border,
    [`attune_${scheme}_text`]: text.primary,
    [`attune_${scheme}_secondary_text`]: text.secondary,
    [`attune_${scheme}_accent_text`]: text.accent,
    [`attune_${scheme}_accent_tint`]: tint.accent,
  });
});
