import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ToggleRow } from '@/components/ToggleRow';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { SelectRow } from '../components/SelectRow';
import { usePhone } from '../phone-context';

const VERSION_OPTIONS = [
  { value: 26, label: 'Android 8' },
  { value: 28, label: 'Android 9' },
  { value: 29, label: 'Android 10' },
  { value: 31, label: 'Android 12' },
  { value: 33, label: 'Android 13' },
  { value: 36, label: 'Android 16' },
];

const SHIZUKU_OPTIONS = [
  { value: 'notInstalled', label: 'Not installed' },
  { value: 'notRunning', label: 'Not running' },
  { value: 'denied', label: 'Not allowed' },
  { value: 'ready', label: 'Ready' },
] as const;

const STORAGE_OPTIONS = [
  { value: null, label: 'Works' },
  { value: 'read', label: 'Cannot be read' },
  { value: 'write', label: 'Cannot be written' },
] as const;

export function SystemCard(): ReactElement {
  const phone = usePhone();
  return (
    <CardList>
      <SelectRow
        label="Version"
        options={VERSION_OPTIONS}
        value={usePhoneState(phone, 'apiLevel')}
        onChange={(apiLevel) => phone.updateState({ apiLevel })}
      />
      <SelectRow
        label="Shizuku"
        options={SHIZUKU_OPTIONS}
        value={usePhoneState(phone, 'shizuku')}
        onChange={(shizuku) => phone.updateState({ shizuku })}
      />
      <SelectRow
        label="Storage"
        options={STORAGE_OPTIONS}
        value={usePhoneState(phone, 'storageFailure')}
        onChange={(storageFailure) => phone.updateState({ storageFailure })}
      />
      <ToggleRow
        label="Accept permission prompts"
        value={usePhoneState(phone, 'grantsRequests')}
        onChange={(grantsRequests) => phone.updateState({ grantsRequests })}
      />
    </CardList>
  );
}
