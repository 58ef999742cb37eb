import omit from 'lodash/omit';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { RowLabel } from '@/components/RowLabel';
import { SectionLabel } from '@/components/SectionLabel';
import { type Radio, RADIOS } from '@/domain/triggers/radio';
import { formatSettingSummary, getSettingLabel } from '@/text/setting-text';

import type { FieldsProps } from './fields-props';

export function RadioFields({ params, onChange, errors }: FieldsProps<'radio'>): ReactElement {
  function toggleState(radio: Radio, isOn: boolean): void {
    const otherStates = omit(params.radioStates, radio);
    const isSelected = params.radioStates[radio] === isOn;
    onChange({ radioStates: isSelected ? otherStates : { ...otherStates, [radio]: isOn } });
  }

  return (
    <>
      <SectionLabel>Everything you choose must hold</SectionLabel>
      <FieldError message={errors.radioStates} />
      <CardList>
        {RADIOS.map((radio) => (
          <Row key={radio}>
            <RowLabel label={getSettingLabel(radio)} />
            {[true, false].map((isOn) => (
              <Chip
                key={String(isOn)}
                role="checkbox"
                label={isOn ? 'On' : 'Off'}
                accessibilityLabel={formatSettingSummary({ key: radio, value: isOn })}
                isSelected={params.radioStates[radio] === isOn}
                onPress={() => toggleState(radio, isOn)}
              />
            ))}
          </Row>
        ))}
      </CardList>
    </>
  );
}
