import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { useEngineState } from '@/hooks/useEngineState';
import { SHIZUKU_EXPLANATION, SHIZUKU_STATE_TEXTS } from '@/text/shizuku-text';
import { spacing } from '@/theme';

import { useGrantPermissions } from './useGrantPermissions';

/** What Shizuku is, its state on this phone, and the next step. The parent spaces its parts. */
export function ShizukuSetup(): ReactElement {
  const shizukuState = useEngineState((state) => state.capabilities?.shizuku ?? 'notRunning');
  const grantPermissions = useGrantPermissions();
  const { label, nextStep, actionLabel } = SHIZUKU_STATE_TEXTS[shizukuState];
  const isReady = shizukuState === 'ready';

  return (
    <>
      <AppText tone="secondary">{SHIZUKU_EXPLANATION}</AppText>
      <View style={styles.status}>
        <Badge
          label={label}
          tone={isReady ? 'accent' : 'warning'}
          icon={isReady ? 'checkmark' : 'warning'}
        />
        <AppText>{nextStep}</AppText>
      </View>
      {actionLabel !== null && (
        <Button label={actionLabel} onPress={() => void grantPermissions(['shizuku'])} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-start', gap: spacing.sm } });
