import { createCheckContext } from '@/domain/setup-check/check-context';
import { listFindings } from '@/domain/setup-check/setup-check';
import type { TriggerType } from '@/domain/triggers/trigger';

import {
  createSeedData,
  type EventSeed,
  type ProfileSeed,
  type TriggerSeed,
} from '../../../dev/fakes/seed-data';
import { PROFILES } from '../../support/phone';

type CheckOptions = { profiles?: ProfileSeed[]; unsupportedTypes?: TriggerType[] };

export function createEvent(triggers: TriggerSeed[], fields: Partial<EventSeed> = {}): EventSeed {
  return { id: 'event', startProfileId: 'work', undoPrevious: true, triggers, ...fields };
}

export function checkSetup(
  events: EventSeed[],
  { profiles = [], unsupportedTypes = [] }: CheckOptions = {},
) {
  const data = createSeedData({ profiles: [...PROFILES, ...profiles], events });
  return listFindings(createCheckContext(data, (type) => !unsupportedTypes.includes(type)));
}

export function listProblems(events: EventSeed[], options?: CheckOptions) {
  return checkSetup(events, options).map(({ id, problem }) => `${id} ${problem.type}`);
}
