import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/ToggleRow';
import type { SettingValue } from '@/domain/settings/setting-values';
import { ClearableRow } from '@/pages/common/ClearableRow';

import { INITIAL_PERCENT, PercentControl } from './PercentControl';
import type { SettingControlProps } from './setting-control';

export function BrightnessControl(
  props: SettingControlProps<SettingValue<'brightness'>>,
): ReactElement {
  const { row, value, inheritedValue, onChange } = props;
  const inheritedPercent = inheritedValue === 'auto' ? undefined : inheritedValue;
  return (
    <>
      {value === 'auto' ? (
        <ClearableRow {...row} isSet onClear={() => onChange(undefined)} />
      ) : (
        <PercentControl {...props} value={value} inheritedValue={inheritedPercent} />
      )}
      {value !== undefined && (
        <ToggleRow
          label="Automatic brightness"
          description="Follows the light around you"
          value={value === 'auto'}
          onChange={(isAutomatic) => onChange(isAutomatic ? 'auto' : INITIAL_PERCENT)}
        />
      )}
    </>
  );
}
