import { createOrientationAdapter } from '@/platform/sources/adapters/orientation';

import { convertToReading } from './source-results';

const FACE_UP = { x: 0, y: 0, z: 9.8 };
const FACE_DOWN = { x: 0, y: 0, z: -9.8 };

function createTiltedSample(degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: 0, y: 9.8 * Math.sin(radians), z: 9.8 * Math.cos(radians) };
}

async function readAfterFaceUp(samples: (typeof FACE_UP)[]) {
  const adapter = createOrientationAdapter();
  await convertToReading(adapter, { samples: [FACE_UP] });
  return convertToReading(adapter, { samples });
}

test.each([
  ['faceUp', FACE_UP],
  ['faceDown', FACE_DOWN],
  ['portrait', { x: 0.3, y: 9.7, z: 1 }],
  ['portrait', { x: 0.3, y: -9.7, z: 1 }],
  ['landscape', { x: -9.7, y: 0.3, z: 1 }],
])('%s is read from gravity %j', async (position, sample) => {
  const reading = await convertToReading(createOrientationAdapter(), { samples: [sample] });

  expect(reading).toEqual({ position });
});

test('a tilt just past 45° keeps the previous position', async () => {
  expect(await readAfterFaceUp([createTiltedSample(50)])).toEqual({ position: 'faceUp' });
});

test('a clear tilt changes the position', async () => {
  expect(await readAfterFaceUp([createTiltedSample(60)])).toEqual({ position: 'portrait' });
});

test('a jolt keeps the previous position', async () => {
  expect(await readAfterFaceUp([{ x: 0, y: 0, z: -16 }])).toEqual({ position: 'faceUp' });
});

test('samples that disagree keep the previous position', async () => {
  const samples = [FACE_DOWN, createTiltedSample(90)];

  expect(await readAfterFaceUp(samples)).toEqual({ position: 'faceUp' });
});

test('a sensor that delivers no samples is no answer', async () => {
  expect(await readAfterFaceUp([])).toBe('noAnswer');
});
