import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export type SheetAction = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
};

type ActionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => {
          const tone = action.isDestructive ? 'danger' : 'primary';
          return (
            <Touchable
              key={action.label}
              aria-label={action.label}
              onPress={() => runAction(action)}
              style={styles.action}
            >
              <IconTile icon={action.icon} tone={tone} />
              <AppText variant="rowTitle" tone={tone} style={styles.label}>
                {action.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row },
  label: { flex: 1 },
});
