import { parseDuration, splitDuration } from '@/components/duration-fields';

const createFields = (overrides: object) => ({ hours: '', minutes: '', seconds: '', ...overrides });

test('a duration is split into hours, minutes and seconds', () => {
  expect(splitDuration(3725)).toEqual({ hours: '1', minutes: '2', seconds: '5' });
});

test('a full day stays in the hours field', () => {
  expect(splitDuration(86_400)).toEqual(createFields({ hours: '24' }));
});

test('the fields add up to seconds', () => {
  expect(parseDuration({ hours: '1', minutes: '90', seconds: '5' })).toBe(9005);
});

test('empty fields count as zero', () => {
  expect(parseDuration(createFields({}))).toBe(0);
});

test.each(['-1', '1.5', 'ten'])('"%s" minutes is not a duration', (minutes) => {
  expect(parseDuration(createFields({ hours: '1', minutes }))).toBeNaN();
});
