import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { explainSettings, type SettingGroup } from '@/domain/explanation/explain-settings';
import { SETTING_KEYS } from '@/domain/settings/setting-values';
import { readDeviceValues } from '@/engine/device-access';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';

/** The settings in force, compared with the device. Undefined until the device has been read. */
export function useSettingGroups(): SettingGroup[] | undefined {
  const { deviceSettings } = useApp().services;
  const data = useEngineState((state) => state.data);
  const [groups, setGroups] = useState<SettingGroup[]>();

  useEffect(() => {
    // Until the writes are finished, the device's old values would look like changes by hand.
    if (data.runtime.pendingChange) return;
    let isCurrent = true;
    async function updateGroups(): Promise<void> {
      const deviceValues = await readDeviceValues(deviceSettings, SETTING_KEYS);
      if (isCurrent) setGroups(explainSettings(data, deviceValues));
    }
    void updateGroups();
    // The owner may return from changing a setting by hand.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void updateGroups();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [deviceSettings, data]);

  return groups;
}
