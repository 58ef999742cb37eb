import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { formatNames } from '@/text/list-text';
import { PERMISSION_TEXTS } from '@/text/permission-text';
import { spacing } from '@/theme';

import { isNeededNow, type PermissionNeed } from './permission-needs';
import { ShizukuSheet } from './ShizukuSheet';
import { useGrantPermissions } from './useGrantPermissions';

export function PermissionRow({ need }: { need: PermissionNeed }): ReactElement {
  const grantPermissions = useGrantPermissions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, status, userNames } = need;
  const { label, purpose } = PERMISSION_TEXTS[id];
  const isNeeded = isNeededNow(need);
  const actionLabel = id === 'shizuku' ? 'Set up' : 'Grant';

  const statusOrAction =
    status === 'granted' ? (
      <Badge label="Allowed" tone="accent" icon="checkmark" />
    ) : (
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${label}`}
        size="compact"
        variant={isNeeded ? 'primary' : 'secondary'}
        onPress={() => (id === 'shizuku' ? setIsSheetOpen(true) : void grantPermissions([id]))}
      />
    );

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {statusOrAction}
      </View>
      <AppText variant="secondary" tone="secondary">
        {purpose}
      </AppText>
      {userNames.length > 0 && (
        <AppText variant="secondary" tone={isNeeded ? 'warning' : 'primary'}>
          {`${isNeeded ? 'Needed' : 'Used'} by ${formatNames(userNames)}`}
        </AppText>
      )}
      <ShizukuSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.row, paddingVertical: spacing.gap },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
});
