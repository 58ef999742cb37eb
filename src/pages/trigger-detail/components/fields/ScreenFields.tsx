import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';

import { SegmentedField } from '../SegmentedField';
import type { FieldsProps } from './fields-props';

const SCREEN_STATE_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'unlocked', label: 'Unlocked' },
] as const;

export function ScreenFields({ params, onChange }: FieldsProps<'screen'>): ReactElement {
  return (
    <CardList>
      <SegmentedField
        label="The screen is"
        hint="“On” includes the lock screen."
        options={SCREEN_STATE_OPTIONS}
        value={params.screenState}
        onChange={(screenState) => onChange({ screenState })}
      />
    </CardList>
  );
}
