import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { ProfileIcon } from '@/components/ProfileIcon';
import { Row } from '@/components/Row';

import { AppIcon } from '../components/AppIcon';
import { findActiveProfile, type WidgetProps } from './widget';

type ListWidgetProps = WidgetProps & { onActivate: (profileId: string) => void };

export function ListWidget({ snapshot, onOpen, onActivate }: ListWidgetProps): ReactElement {
  const activeProfile = findActiveProfile(snapshot);
  const listedIds = new Set(snapshot.listedProfileIds);
  const profiles = snapshot.profiles.filter(({ id }) => listedIds.has(id));
  return (
    <View role="group" aria-label="List widget">
      <CardList>
        <ListRow
          title="Switch profile"
          subtitle={activeProfile ? `${activeProfile.name} is active` : snapshot.title}
          leading={<AppIcon />}
          onPress={onOpen}
        />
        <ScrollView style={styles.list}>
          {profiles.length === 0 && (
            <Row onPress={onOpen}>
              <AppText tone="secondary">{snapshot.emptyListText}</AppText>
            </Row>
          )}
          {profiles.map(({ id, name, icon, color }) => (
            <ListRow
              key={id}
              title={name}
              leading={<ProfileIcon icon={icon} color={color} size="sm" />}
              accessory={id === activeProfile?.id && <Badge label="Active" tone="accent" />}
              onPress={() => onActivate(id)}
            />
          ))}
        </ScrollView>
      </CardList>
    </View>
  );
}

// Three and a half rows, which shows that the list scrolls.
const styles = StyleSheet.create({ list: { maxHeight: 196 } });
