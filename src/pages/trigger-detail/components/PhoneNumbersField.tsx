import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { phoneNumberSchema } from '@/domain/common-schemas';
import { useApp } from '@/hooks/useApp';
import { useSystemDialog } from '@/pages/common/useSystemDialog';
import type { PickedContact } from '@/ports/pickers';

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
  // A trigger stores numbers only, so the names last until the form closes.
  const [contacts, setContacts] = useState<PickedContact[]>([]);

  const pickContact = useSystemDialog(async () => {
    const contact = await pickers.pickContact();
    if (contact === null) return;
    setContacts([...contacts, contact]);
    list.addValue(contact.phoneNumber);
  }, 'Could not open your contacts');

  function formatLabel(phoneNumber: string): string {
    const name = contacts.find((contact) => contact.phoneNumber === phoneNumber)?.name;
    return name && name !== phoneNumber ? `${name} (${phoneNumber})` : phoneNumber;
  }

  return (
    <CardSection>
      <TextListField
        {...fieldProps}
        list={list}
        formatLabel={formatLabel}
        emptyHint="Leave it empty to match anyone."
      />
      <Button
        label="Choose a contact"
        icon="person-add"
        variant="secondary"
        onPress={pickContact}
      />
    </CardSection>
  );
}
