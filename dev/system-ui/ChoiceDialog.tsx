import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

import { DialogFrame } from './DialogFrame';

export type Choice<Value> = { value: Value; name: string; detail?: string; isCurrent?: boolean };

type ChoiceDialogProps<Value> = Pick<ComponentProps<typeof DialogFrame>, 'title' | 'action'> & {
  choices: Choice<Value>[];
  onSubmit: (value: Value | null) => void;
};

export function ChoiceDialog<Value>({
  choices,
  onSubmit,
  ...frameProps
}: ChoiceDialogProps<Value>): ReactElement {
  return (
    <DialogFrame {...frameProps} onCancel={() => onSubmit(null)}>
      {choices.length === 0 ? (
        <AppText tone="secondary">Nothing here yet</AppText>
      ) : (
        <CardList>
          {choices.map(({ value, name, detail, isCurrent }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={detail}
              accessory={isCurrent && <Icon name="checkmark" tone="accent" />}
              onPress={() => onSubmit(value)}
            />
          ))}
        </CardList>
      )}
    </DialogFrame>
  );
}
