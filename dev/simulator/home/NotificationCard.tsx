import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProfileIcon } from '@/components/ProfileIcon';

import { WrapRow } from '../components/WrapRow';

type NotificationCardProps = {
  /** The accessible name. */
  label: string;
  title: string;
  body: string;
  color?: string | null;
  actions?: { label: string; onPress: () => void }[];
  onPress: () => void;
};

export function NotificationCard({
  label,
  title,
  body,
  color,
  actions = [],
  onPress,
}: NotificationCardProps): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <CardList>
        <ListRow
          title={title}
          subtitle={body}
          leading={
            color ? (
              <ProfileIcon icon="options" color={color} size="sm" />
            ) : (
              <IconTile icon="options" />
            )
          }
          onPress={onPress}
        />
        {actions.length > 0 && (
          <WrapRow>
            {actions.map((action) => (
              <Button key={action.label} variant="text" size="compact" {...action} />
            ))}
          </WrapRow>
        )}
      </CardList>
    </View>
  );
}
