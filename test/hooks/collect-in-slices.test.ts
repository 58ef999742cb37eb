import { collectInSlices } from '@/hooks/collect-in-slices';

/** Makes every item take longer than a slice. */
beforeEach(() => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
});
afterEach(() => void jest.restoreAllMocks());

test('items are collected across slices', async () => {
  expect(await collectInSlices([1, 2, 3], new AbortController().signal)).toEqual([1, 2, 3]);
});

test('an abort between slices gives no result', async () => {
  const controller = new AbortController();
  const result = collectInSlices([1, 2, 3], controller.signal);
  controller.abort();
  expect(await result).toBeUndefined();
});
