import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { ReflowRow } from '@/components/ReflowRow';

test.each([
  [1, 'row'],
  [1.3, 'row'],
  [1.5, 'column'],
] as const)('at font scale %d a ReflowRow is a %s', (fontScale, expectedDirection) => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });

  render(<ReflowRow>{null}</ReflowRow>);

  expect(screen.root).toHaveStyle({ flexDirection: expectedDirection });
});

test.each([
  ['rowTitle', 2],
  ['heading', 1.6],
] as const)('%s text scales by at most %d', (variant, expectedScale) => {
  render(<AppText variant={variant}>Profiles</AppText>);

  expect(screen.getByText('Profiles')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
