import { formatNumberText, parseNumberText } from '@/components/number-text';

test.each([
  ['52.52', 52.52],
  ['52,52', 52.52],
  ['-13,4', -13.4],
  ['−13.4', -13.4],
  [' 200 ', 200],
  ['5.', 5],
  [',5', 0.5],
])('"%s" is parsed as %d', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});

test.each(['', ' ', '-', '.', '12 m', '1,2,3', '1,000.5', '1e3', '0x10', 'Infinity'])(
  '"%s" is not a number',
  (text) => {
    expect(parseNumberText(text)).toBeNaN();
  },
);

test('NaN is shown as an empty field', () => {
  expect(formatNumberText(NaN)).toBe('');
});
