import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { WarningBadge } from '@/components/WarningBadge';
import { spacing } from '@/theme';

import type { GroupSummary } from '../business/group-summary';
import type { SettingGroup } from '../business/setting-groups';

const WARNING_LABEL = 'Needs attention';

type SettingGroupHeaderProps = {
  group: SettingGroup;
  summary: GroupSummary;
  isExpanded: boolean;
  onPress: () => void;
};

export function SettingGroupHeader({
  group: { title, icon },
  summary: { text, hasOwnValues, hasWarning },
  isExpanded,
  onPress,
}: SettingGroupHeaderProps): ReactElement {
  return (
    <Touchable
      aria-label={[title, text, hasWarning && WARNING_LABEL].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <Row>
        <Icon name={icon} tone="secondary" />
        <View style={styles.text}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {hasWarning && <WarningBadge label={WARNING_LABEL} />}
          {hasOwnValues ? (
            <Badge label={text} tone="accent" />
          ) : (
            <AppText tone="secondary" numberOfLines={1} style={styles.summary}>
              {text}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" tone="secondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  summary: { maxWidth: '100%' },
});
