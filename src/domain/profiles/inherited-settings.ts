import takeWhile from 'lodash/takeWhile';

import { indexById } from '../collections';
import { flattenSettings, listWrites } from '../settings/setting-values';
import type { SettingKey, SettingValue } from '../settings/setting-values';
import type { ProfileDraft } from './profile';
import { listSourceProfiles } from './source-chain';

export type InheritedSetting<Value> = { value: Value; sourceName: string };
export type InheritedSettings = { [Key in SettingKey]?: InheritedSetting<SettingValue<Key>> };

/** The values that a profile gets from its sources, each with the nearest profile that sets it. */
export function getInheritedSettings(
  { id, sourceProfileId }: Pick<ProfileDraft, 'id' | 'sourceProfileId'>,
  profiles: readonly ProfileDraft[],
): InheritedSettings {
  const source = sourceProfileId === null ? undefined : indexById(profiles).get(sourceProfileId);
  if (!source) return {};

  // An unsaved choice of source can form a loop, which leads back to the stored profile.
  const chain = [source, ...listSourceProfiles(source, profiles)];
  const entries = takeWhile(chain, (profile) => profile.id !== id)
    .reverse()
    .flatMap(({ name, settings }) =>
      listWrites(flattenSettings(settings)).map(({ key, value }) => [
        key,
        { value, sourceName: name },
      ]),
    );
  return Object.fromEntries(entries) as InheritedSettings;
}
