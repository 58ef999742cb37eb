import * as z from 'zod';

import { type AppData, createRuntime, EMPTY_APP_DATA } from '@/domain/app-data';
import type { AppSettings } from '@/domain/app-settings';
import { type AutomationEvent, createEventDraft, eventSchema } from '@/domain/events/event';
import { createProfileDraft, type Profile, profileSchema } from '@/domain/profiles/profile';
import { type Trigger, triggerSchema } from '@/domain/triggers/trigger';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { createRepository } from '@/storage/repository';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

type WithDefaults<Item, RequiredKey extends keyof Item> = Item extends unknown
  ? Partial<Item> & Pick<Item, RequiredKey>
  : never;

export type TriggerSeed = WithDefaults<Trigger, 'type' | 'params'>;
export type ProfileSeed = WithDefaults<Profile, 'id'>;
export type EventSeed = WithDefaults<AutomationEvent, 'id'> & { triggers?: TriggerSeed[] };

/** A setup in which an omitted field has its neutral value, and a name defaults to the id. */
export type Seed = {
  profiles?: ProfileSeed[];
  events?: EventSeed[];
  appSettings?: Partial<AppSettings>;
};

export function createSeedData({ profiles = [], events = [], appSettings }: Seed): AppData {
  const profileFields = profiles.map((profile, order) => ({
    ...createProfileDraft(profile.id),
    name: profile.id,
    order,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...profile,
  }));
  const eventFields = events.map((event, manualOrder) => ({
    ...createEventDraft(event.id),
    name: event.id,
    undoPrevious: false,
    manualOrder,
    state: 'waiting',
    delayStartedAt: null,
    lastStartAt: null,
    lastEndAt: null,
    ...event,
  }));
  const triggerFields = events.flatMap(({ id: eventId, triggers = [] }) =>
    triggers.map((trigger, index) => ({
      id: `${eventId}-${index}`,
      eventId,
      enabled: true,
      isNegated: false,
      ...trigger,
    })),
  );
  return {
    ...EMPTY_APP_DATA,
    profiles: z.array(profileSchema).parse(profileFields),
    events: z.array(eventSchema).parse(eventFields),
    triggers: z.array(triggerSchema).parse(triggerFields),
    appSettings: { ...EMPTY_APP_DATA.appSettings, ...appSettings },
    runtime: createRuntime(appSettings?.activeProfileId ?? null),
  };
}

/** Stores `seed` as the app would have, before the app starts. */
export function storeSeed(storage: KeyValueStorage, seed: Seed): Promise<void> {
  return createRepository(storage).replaceData(createSeedData(seed));
}
