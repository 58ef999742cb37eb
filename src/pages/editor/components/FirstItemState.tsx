import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ProfileFan } from '@/components/ProfileFan';
import { TemplateList } from '@/pages/common/TemplateList';
import { spacing } from '@/theme';

import type { ItemType } from '../business/useItemRoutes';

const DESCRIPTIONS: Record<ItemType, string> = {
  profile:
    'A profile is a set of phone settings that you switch on with one tap, or automatically.',
  event: 'An event switches a profile on for you: at a time, in a place, or when the car connects.',
};

type FirstItemStateProps = { type: ItemType; onCreate: () => void };

/** The empty state of a list that has no items at all. */
export function FirstItemState({ type, onCreate }: FirstItemStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <EmptyState
        illustration={<ProfileFan />}
        title={`No ${type}s yet`}
        description={DESCRIPTIONS[type]}
        action={{ label: `Create ${type}`, icon: 'add', onPress: onCreate }}
      />
      <TemplateList />
    </View>
  );
}

const styles = StyleSheet.create({ state: { gap: spacing.gap } });
