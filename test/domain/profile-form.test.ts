import { PROFILE_COLORS } from '@/domain/profiles/appearance';
import { getInheritedSettings } from '@/domain/profiles/inherited-settings';
import { findLeastUsedColor } from '@/domain/profiles/least-used-color';
import { withSetting } from '@/domain/settings/setting-edits';

import { createSeedData } from '../../dev/fakes/seed-data';

describe('withSetting', () => {
  test('keeps the other volumes when it sets one', () => {
    expect(withSetting({ volumes: { ring: 10 } }, 'volumes.media', 0)).toEqual({
      volumes: { ring: 10, media: 0 },
    });
  });

  test('leaves no empty volumes object after the last one is cleared', () => {
    expect(withSetting({ volumes: { ring: 10 } }, 'volumes.ring', undefined)).toStrictEqual({});
  });

  test('stores false as a value', () => {
    expect(withSetting({}, 'wifi', false)).toStrictEqual({ wifi: false });
  });
});

describe('getInheritedSettings', () => {
  const { profiles } = createSeedData({
    profiles: [
      { id: 'Base', settings: { wifi: true, volumes: { media: 80 } } },
      { id: 'Work', sourceProfileId: 'Base', settings: { volumes: { media: 20 } } },
    ],
  });

  test('names the nearest source that sets each value', () => {
    expect(getInheritedSettings({ id: 'Meeting', sourceProfileId: 'Work' }, profiles)).toEqual({
      wifi: { value: true, sourceName: 'Base' },
      'volumes.media': { value: 20, sourceName: 'Work' },
    });
  });

  test('a profile in an unsaved loop inherits nothing from itself', () => {
    expect(getInheritedSettings({ id: 'Base', sourceProfileId: 'Work' }, profiles)).toEqual({
      'volumes.media': { value: 20, sourceName: 'Work' },
    });
  });
});

describe('findLeastUsedColor', () => {
  test('skips a used colour whatever its letter case', () => {
    expect(findLeastUsedColor([{ color: PROFILE_COLORS[0].toLowerCase() }])).toBe(
      PROFILE_COLORS[1],
    );
  });

  test('returns the least used colour once all are in use', () => {
    const colors = [...PROFILE_COLORS, ...PROFILE_COLORS.slice(0, 3)];

    expect(findLeastUsedColor(colors.map((color) => ({ color })))).toBe(PROFILE_COLORS[3]);
  });
});
