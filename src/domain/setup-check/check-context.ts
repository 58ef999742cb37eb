import type { Setup } from '../app-data';
import { groupByKey } from '../collections';
import type { AutomationEvent } from '../events/event';
import { getLayerSettings } from '../layers/layer-context';
import type { Profile } from '../profiles/profile';
import {
  getSettingKeys,
  listWrites,
  type SettingKey,
  type SettingWrite,
} from '../settings/setting-values';
import type { Trigger } from '../triggers/trigger';
import { type CheckedEvent, createCheckedEvent } from './checked-event';
import { createCompetitorIndex, type CompetitorIndex } from './outranking';
import type { SupportPredicate } from './start-problems';
import { listBlockers } from './trigger-blockers';

export type TriggerNeed = { event: AutomationEvent; trigger: Trigger; setting: SettingWrite };

/** Indexes of a setup, so that checking one event or profile does not scan all others. */
export type CheckContext = {
  profiles: readonly Profile[];
  isSupported: SupportPredicate;
  /** The enabled events. */
  checkedEvents: CheckedEvent[];
  competitorIndex: CompetitorIndex;
  /** For each setting, the events that change it and do not undo the change. */
  lastingWriters: ReadonlyMap<SettingKey, { eventId: string; profileId: string | null }[]>;
  /** For each setting, the triggers that one of its values blocks. */
  needsByKey: ReadonlyMap<SettingKey, TriggerNeed[]>;
  /** For each setting, the values that profiles give it. */
  profileWrites: ReadonlyMap<SettingKey, (SettingWrite & { profileId: string })[]>;
  eventsByStartProfileId: ReadonlyMap<string | null, AutomationEvent[]>;
};

export function listTriggerNeeds({ event, requiredTriggers }: CheckedEvent): TriggerNeed[] {
  return requiredTriggers.flatMap((trigger) =>
    listBlockers(trigger).map((setting) => ({ event, trigger, setting })),
  );
}

export function createCheckContext(
  { profiles, events, triggers }: Setup,
  isSupported: SupportPredicate,
): CheckContext {
  const triggersByEventId = groupByKey(triggers, ({ eventId }) => eventId);
  const checkedEvents = events
    .filter(({ state }) => state !== 'stopped')
    .map((event) =>
      createCheckedEvent(event, triggersByEventId.get(event.id) ?? [], profiles, isSupported),
    );
  const startableEvents = checkedEvents.filter(({ startProblem }) => !startProblem);

  const lastingWrites = startableEvents
    .filter(({ event }) => !event.undoPrevious)
    .flatMap(({ event }) =>
      [event.startProfileId, event.endProfileId].flatMap((profileId) =>
        getSettingKeys(getLayerSettings(profileId, profiles)).map((key) => {
          return { key, eventId: event.id, profileId };
        }),
      ),
    );
  const profileWrites = profiles.flatMap(({ id }) =>
    listWrites(getLayerSettings(id, profiles)).map((write) => ({ ...write, profileId: id })),
  );

  return {
    profiles,
    isSupported,
    checkedEvents,
    competitorIndex: createCompetitorIndex(checkedEvents),
    lastingWriters: groupByKey(lastingWrites, ({ key }) => key),
    needsByKey: groupByKey(startableEvents.flatMap(listTriggerNeeds), ({ setting }) => setting.key),
    profileWrites: groupByKey(profileWrites, ({ key }) => key),
    eventsByStartProfileId: groupByKey(events, ({ startProfileId }) => startProfileId),
  };
}
