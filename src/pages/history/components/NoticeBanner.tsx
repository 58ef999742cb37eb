import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { showError } from '@/components/toast';
import type { Notice } from '@/domain/activation-log';
import { indexById } from '@/domain/collections';
import { useApp } from '@/hooks/useApp';
import { useEngineState } from '@/hooks/useEngineState';
import { useLocale } from '@/hooks/useLocale';
import { useGrantPermissions } from '@/pages/common/useGrantPermissions';
import { formatNotice } from '@/text/history-text';
import { spacing } from '@/theme';

export function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const { permissions } = useApp().services;
  const locale = useLocale();
  const grantPermissions = useGrantPermissions();
  const stoppedEventId = useEngineState(({ data }) =>
    notice.type === 'loopStopped' ? indexById(data.events).get(notice.eventId)?.id : undefined,
  );
  const isBatteryRestricted = useEngineState(
    ({ capabilities }) => capabilities?.permissions.batteryExemption === 'denied',
  );

  function openBatterySetting(): void {
    // Android shows no prompt for an exemption that it has already granted.
    if (isBatteryRestricted) void grantPermissions(['batteryExemption']);
    else
      permissions.openBatteryScreen().catch(() => showError('Could not open Android’s settings'));
  }

  const actions = [
    notice.type === 'lateWakeUp' && {
      label: 'Battery setting',
      onPress: openBatterySetting,
    },
    stoppedEventId !== undefined && {
      label: 'Open event',
      onPress: () => router.push({ pathname: '/event/[id]', params: { id: stoppedEventId } }),
    },
  ].filter((action) => action !== false);

  return (
    <View style={styles.notice}>
      <Banner {...formatNotice(notice, locale)} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.gap } });
