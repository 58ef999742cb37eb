import omit from 'lodash/omit';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { RowLabel } from '@/components/RowLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type Radio, RADIOS } from '@/domain/triggers/radio';
import { getSettingLabel } from '@/text/setting-text';

import type { FieldsProps } from './fields-props';

const STATE_OPTIONS = [
  { value: null, label: 'Either' },
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

export function RadioFields({ params, onChange, errors }: FieldsProps<'radio'>): ReactElement {
  function setRadioState(radio: Radio, isOn: boolean | null): void {
    const otherStates = omit(params.radioStates, radio);
    onChange({ radioStates: isOn === null ? otherStates : { ...otherStates, [radio]: isOn } });
  }

  return (
    <>
      <FieldError message={errors.radioStates} />
      <CardList>
        {RADIOS.map((radio) => (
          <Row key={radio}>
            <RowLabel label={getSettingLabel(radio)} />
            <SegmentedControl
              label={getSettingLabel(radio)}
              options={STATE_OPTIONS}
              value={params.radioStates[radio] ?? null}
              onChange={(isOn) => setRadioState(radio, isOn)}
            />
          </Row>
        ))}
      </CardList>
    </>
  );
}
