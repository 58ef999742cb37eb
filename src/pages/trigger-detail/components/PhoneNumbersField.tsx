import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { showError } from '@/components/toast';
import { phoneNumberSchema } from '@/domain/common-schemas';
import { useApp } from '@/hooks/useApp';

import { useTextList } from '../business/useTextList';
import { TextListField } from './TextListField';

type PhoneNumbersFieldProps = {
  label: string;
  phoneNumbers: string[];
  onChange: (phoneNumbers: string[]) => void;
  /** A sender name needs letters, which the phone keypad lacks. */
  inputMode: 'tel' | 'text';
  error?: string;
};

export function PhoneNumbersField({
  phoneNumbers,
  onChange,
  ...fieldProps
}: PhoneNumbersFieldProps): ReactElement {
  const { pickers } = useApp().services;
  const list = useTextList(phoneNumbers, phoneNumberSchema, onChange);

  function pickContact(): void {
    pickers.pickContact().then(
      (contact) => contact && list.addValue(contact.phoneNumber),
      () => showError('Could not open your contacts'),
    );
  }

  return (
    <CardSection>
      <TextListField {...fieldProps} list={list} emptyHint="Leave it empty to match anyone." />
      <Button
        label="Choose a contact"
        icon="person-add"
        variant="secondary"
        onPress={pickContact}
      />
    </CardSection>
  );
}
