import type { Preferences } from '@/domain/app-settings';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { reportEditResult } from '@/pages/common/reportEditResult';

/** Like `useState`, for one stored preference. `onSet` is called by each use of the setter. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
  onSet?: () => void,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { engine } = useApp();
  const value = useEngineState<Preferences[Key]>(({ data }) => data.appSettings[key]);

  function setValue(nextValue: Preferences[Key]): void {
    void engine.updatePreferences({ [key]: nextValue }).then(reportEditResult);
    onSet?.();
  }

  return [value, setValue];
}
