import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { ProfileDraft } from '@/domain/profiles/profile';
import { getSettingKeys } from '@/domain/settings/setting-values';

import { SETTING_GROUPS } from '../business/setting-groups';
import { useSettingsField } from '../business/useSettingsField';
import { SettingGroupCard } from './SettingGroupCard';

export function SettingGroups({ control }: { control: Control<ProfileDraft> }): ReactElement {
  const field = useSettingsField(control);
  const setKeys = getSettingKeys(field.values);
  return (
    <>
      {SETTING_GROUPS.map((group, index) => (
        <SettingGroupCard
          key={group.title}
          group={group}
          field={field}
          isInitiallyExpanded={
            setKeys.length === 0 ? index === 0 : setKeys.some((key) => group.keys.includes(key))
          }
        />
      ))}
      {field.permissionDialog}
    </>
  );
}
