import { EMPTY_APP_DATA } from '@/domain/app-data';
import { previewTriggers } from '@/domain/evaluation/trigger-preview';
import type { SourceStates } from '@/domain/triggers/source-state';

import { createSeedData } from '../../dev/fakes/seed-data';
import { buildTrigger } from '../support/trigger-text';

const NOW_MS = Date.parse('2027-01-11T10:24');
const TAG_TRIGGER = buildTrigger('nfc', { tagIds: ['desk'] });

function createScans(...scanTimesMs: number[]): SourceStates {
  const scans = scanTimesMs.map((ms) => ({ tagId: 'desk', at: new Date(ms).toISOString() }));
  return { nfc: { status: 'available', reading: { scans } } };
}

function createToggledOnContext() {
  const data = createSeedData({ events: [{ id: 'event', triggers: [TAG_TRIGGER] }] });
  const triggerStates = { [TAG_TRIGGER.id]: { isToggledOn: true } };
  return {
    data: { ...data, runtime: { ...data.runtime, triggerStates } },
    sources: createScans(),
    nowMs: NOW_MS,
  };
}

test('a saved trigger has the state that the engine remembers', () => {
  expect(previewTriggers([TAG_TRIGGER], [], createToggledOnContext())).toMatchObject([
    { match: 'matched' },
  ]);
});

test('a changed trigger loses the remembered state, as it does on saving', () => {
  const changedTrigger = buildTrigger('nfc', { tagIds: ['desk', 'car'] });
  expect(previewTriggers([changedTrigger], [], createToggledOnContext())).toMatchObject([
    { match: 'unmatched' },
  ]);
});

test('an earlier scan does not toggle an unsaved trigger', () => {
  const context = { data: EMPTY_APP_DATA, sources: createScans(NOW_MS - 5000), nowMs: NOW_MS };
  expect(previewTriggers([TAG_TRIGGER], [], context)).toMatchObject([{ match: 'unmatched' }]);
});

test('a scan after the first preview toggles an unsaved trigger', () => {
  const context = { data: EMPTY_APP_DATA, sources: createScans(), nowMs: NOW_MS };
  const firstPreviews = previewTriggers([TAG_TRIGGER], [], context);
  const laterContext = { ...context, sources: createScans(NOW_MS + 5000), nowMs: NOW_MS + 9000 };

  expect(previewTriggers([TAG_TRIGGER], firstPreviews, laterContext)).toMatchObject([
    { match: 'matched' },
  ]);
});
