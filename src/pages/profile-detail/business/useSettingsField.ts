import { type ReactElement, useRef } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import difference from 'lodash/difference';

import { getInheritedSettings, type InheritedSettings } from '@/domain/profiles/inherited-settings';
import type { ProfileDraft } from '@/domain/profiles/profile';
import { withSetting } from '@/domain/settings/setting-edits';
import { flattenSettings } from '@/domain/settings/setting-values';
import type { SettingKey, SettingValue, SettingValues } from '@/domain/settings/setting-values';
import { useAccess } from '@/hooks/useAccess';
import { useEngineState } from '@/hooks/useEngineState';
import { usePermissionPrompt } from '@/pages/common/usePermissionPrompt';
import type { PermissionId } from '@/ports/permissions';

import { getSettingProblem, type SettingProblem } from './setting-problem';

export type SettingsField = {
  values: SettingValues;
  inheritedSettings: InheritedSettings;
  /** An undefined `value` means "No change". */
  setValue: <Key extends SettingKey>(key: Key, value: SettingValue<Key> | undefined) => void;
  getProblem: (key: SettingKey) => SettingProblem | null;
  requestPermissions: (ids: PermissionId[]) => Promise<void>;
  permissionDialog: ReactElement;
};

export function useSettingsField(control: Control<ProfileDraft>): SettingsField {
  const { field } = useController({ control, name: 'settings' });
  const [id, sourceProfileId] = useWatch({ control, name: ['id', 'sourceProfileId'] });
  const profiles = useEngineState((state) => state.data.profiles);
  const { getSettingAccess } = useAccess();
  const { requestPermissions, permissionDialog } = usePermissionPrompt();
  const promptedIds = useRef<PermissionId[]>([]);

  const values = flattenSettings(field.value);
  const inheritedSettings = getInheritedSettings({ id, sourceProfileId }, profiles);

  /** Prompts once per permission, so that a refusal is not followed by the same question. */
  function promptForAccess(key: SettingKey, value: SettingValue | undefined): void {
    const problem = getSettingProblem(key, value, getSettingAccess(key));
    if (problem?.reason !== 'denied') return;
    const newIds = difference(problem.permissionIds, promptedIds.current);
    promptedIds.current.push(...newIds);
    void requestPermissions(newIds);
  }

  return {
    values,
    inheritedSettings,
    setValue(key, value) {
      field.onChange(withSetting(field.value, key, value));
      promptForAccess(key, value);
    },
    getProblem: (key) =>
      getSettingProblem(key, values[key] ?? inheritedSettings[key]?.value, getSettingAccess(key)),
    requestPermissions,
    permissionDialog,
  };
}
