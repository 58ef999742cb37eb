import type { AppSettings, Preferences } from '@/domain/app-settings';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { reportEditResult } from '@/pages/common/reportEditResult';

type AppSettingsState = {
  appSettings: AppSettings;
  updatePreferences: (changes: Partial<Preferences>) => void;
  setEventsEnabled: (isEnabled: boolean) => void;
};

export function useAppSettings(): AppSettingsState {
  const { engine } = useApp();
  return {
    appSettings: useEngineState((state) => state.data.appSettings),
    updatePreferences: (changes) => void engine.updatePreferences(changes).then(reportEditResult),
    setEventsEnabled: (isEnabled) => void engine.setEventsEnabled(isEnabled).then(reportEditResult),
  };
}
