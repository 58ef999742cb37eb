import omit from 'lodash/omit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldError';
import { RowLabel } from '@/components/RowLabel';
import { SectionLabel } from '@/components/SectionLabel';
import { type Radio, RADIOS } from '@/domain/triggers/radio';
import { formatSettingSummary, getSettingLabel } from '@/text/setting-text';
import { spacing } from '@/theme';

import { WrappingRow } from '../WrappingRow';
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
          <View key={radio} style={styles.row}>
            <RowLabel label={getSettingLabel(radio)} />
            <WrappingRow>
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
            </WrappingRow>
          </View>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.xs,
  },
});
