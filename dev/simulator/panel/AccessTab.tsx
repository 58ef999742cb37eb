import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { ToggleRow } from '@/components/ToggleRow';
import { PERMISSION_IDS } from '@/ports/permissions';
import { PERMISSION_TEXTS } from '@/text/permission-text';
import { getSettingLabel, SETTING_DISPLAY_ORDER } from '@/text/setting-text';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { usePhone } from '../phone-context';
import { SystemCard } from './SystemCard';

const SWITCHABLE_IDS = PERMISSION_IDS.filter((id) => id !== 'shizuku');
const SETTING_OPTIONS = SETTING_DISPLAY_ORDER.map((key) => ({
  value: key,
  label: getSettingLabel(key),
}));

export function AccessTab(): ReactElement {
  const phone = usePhone();
  const deniedPermissions = usePhoneState(phone, 'deniedPermissions');
  const unsupportedSettings = usePhoneState(phone, 'unsupportedSettings');
  return (
    <>
      <SystemCard />
      <SectionLabel>Permissions</SectionLabel>
      <CardList>
        {SWITCHABLE_IDS.map((id) => (
          <ToggleRow
            key={id}
            label={PERMISSION_TEXTS[id].label}
            value={!deniedPermissions.includes(id)}
            onChange={() => phone.updateState({ deniedPermissions: xor(deniedPermissions, [id]) })}
          />
        ))}
      </CardList>
      <SectionLabel>Settings that this device does not support</SectionLabel>
      <Card>
        <ChipGroup
          label="Unsupported settings"
          options={SETTING_OPTIONS}
          isMultiple
          values={unsupportedSettings}
          onChange={(keys) => phone.updateState({ unsupportedSettings: keys })}
        />
      </Card>
    </>
  );
}
