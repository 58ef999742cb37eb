import upperFirst from 'lodash/upperFirst';
import { type ReactElement, useState } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { ValueRow } from '@/components/ValueRow';
import { useCatalog } from '@/hooks/useCatalog';
import { formatCatalogItems } from '@/text/trigger-text';

const CATALOG_TEXTS = {
  apps: { label: 'Apps', noun: 'app', emptyText: 'No apps found' },
  bluetoothDevices: {
    label: 'Devices',
    noun: 'device',
    emptyText:
      'No paired devices found. Check that Bluetooth is on and that Attune has access to it.',
  },
  calendars: {
    label: 'Calendars',
    noun: 'calendar',
    emptyText: 'No calendars found. Grant calendar access, and add one in your calendar app.',
  },
};

type CatalogChoiceRowProps = {
  catalogName: keyof typeof CATALOG_TEXTS;
  ids: string[];
  onChange: (ids: string[]) => void;
  /** Without it, an empty choice means any item. */
  isRequired?: boolean;
  error?: string;
};

export function CatalogChoiceRow({
  catalogName,
  ids,
  onChange,
  isRequired = false,
  error,
}: CatalogChoiceRowProps): ReactElement {
  const { label, noun, emptyText } = CATALOG_TEXTS[catalogName];
  const items = useCatalog(catalogName);
  const [isOpen, setIsOpen] = useState(false);
  const emptyValue = isRequired ? 'Choose' : `Any ${noun}`;

  // A chosen item that has left the phone stays in the list, so that it can be deselected.
  const missingOptions = ids
    .filter((id) => items?.every((item) => item.id !== id))
    .map((value) => ({ value, label: `Unknown ${noun}`, description: 'Not found on this phone' }));
  const options = (items ?? []).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <ValueRow
        label={label}
        value={ids.length > 0 ? upperFirst(formatCatalogItems(ids, items, noun)) : emptyValue}
        valueTone={ids.length > 0 ? 'primary' : 'secondary'}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        subtitle={isRequired ? 'Choose one or more' : `Choose none to match any ${noun}`}
        options={[...missingOptions, ...options]}
        isLoading={items === undefined}
        emptyText={emptyText}
        isMultiple
        values={ids}
        onChange={onChange}
      />
    </>
  );
}
