import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import type { SettingGroup } from '@/domain/explanation/explain-settings';
import { ProfileTile } from '@/pages/common/ProfileTile';
import { SettingValueRow } from '@/pages/common/SettingValueRow';
import { formatOrigin, formatSettingNote } from '@/text/origin-text';
import { SETTING_DISPLAY_ORDER } from '@/text/setting-text';

export function SettingGroupCard({ group }: { group: SettingGroup }): ReactElement {
  const { profile } = group.origin;
  const settings = sortBy(group.settings, ({ key }) => SETTING_DISPLAY_ORDER.indexOf(key));
  return (
    <CardList>
      <ListRow
        {...formatOrigin(group.origin)}
        leading={<ProfileTile profile={profile} />}
        hasChevron={profile !== undefined}
        onPress={
          profile && (() => router.push({ pathname: '/profile/[id]', params: { id: profile.id } }))
        }
      />
      {settings.map((setting) => (
        <SettingValueRow
          key={setting.key}
          write={setting}
          description={formatSettingNote(setting)}
          descriptionTone={setting.deviceValue === undefined ? 'secondary' : 'info'}
        />
      ))}
    </CardList>
  );
}
