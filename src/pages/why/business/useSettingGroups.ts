import { useEffect, useState } from 'react';

import { explainSettings, type SettingGroup } from '@/domain/explanation/explain-settings';
import { SETTING_KEYS, type SettingValues } from '@/domain/settings/setting-values';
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
    const updateGroups = (deviceValues: SettingValues): void => {
      if (isCurrent) setGroups(explainSettings(data, deviceValues));
    };
    void readDeviceValues(deviceSettings, SETTING_KEYS).then(updateGroups);
    return () => {
      isCurrent = false;
    };
  }, [deviceSettings, data]);

  return groups;
}
