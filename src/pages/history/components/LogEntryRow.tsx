import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { LogEntry } from '@/domain/activation-log';
import { indexById } from '@/domain/collections';
import { useEngineState } from '@/hooks/useEngineState';
import { useLocale } from '@/hooks/useLocale';
import { ProfileTile } from '@/pages/common/ProfileTile';
import { TimelineRow } from '@/pages/common/TimelineRow';
import { formatLogEntry, formatSkippedSetting } from '@/text/history-text';
import { formatTime } from '@/text/time-text';
import { type Palette, radii, sizes, spacing, useThemedStyles } from '@/theme';

/** Adjacent rows form one card; `isFirst` and `isLast` draw its ends. */
type LogEntryRowProps = { entry: LogEntry; isFirst: boolean; isLast: boolean };

export function LogEntryRow({ entry, isFirst, isLast }: LogEntryRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const locale = useLocale();
  const profile = useEngineState(({ data }) =>
    entry.profileId === null ? undefined : indexById(data.profiles).get(entry.profileId),
  );
  const time = formatTime(Date.parse(entry.at), locale);
  const icon = entry.isActive ? (
    <ProfileTile profile={profile} />
  ) : (
    <IconTile icon="layers" tone="secondary" />
  );

  return (
    <View
      accessible
      testID="history-row"
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider isInset />}
      <TimelineRow {...formatLogEntry(entry)} time={time} icon={icon} />
      {entry.skippedSettings.length > 0 && (
        <View style={styles.skippedList}>
          {entry.skippedSettings.map((skipped) => (
            <View key={skipped.key} style={styles.skipped}>
              <Icon name="warning" size="sm" tone="warning" />
              <AppText variant="secondary" tone="warning" style={styles.skippedText}>
                {formatSkippedSetting(skipped)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderLeftWidth: sizes.border,
      borderRightWidth: sizes.border,
    },
    first: {
      marginTop: spacing.gap,
      borderTopWidth: sizes.border,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomWidth: sizes.border,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    skippedList: {
      gap: spacing.xs,
      marginHorizontal: spacing.row,
      marginBottom: spacing.md,
      padding: spacing.gap,
      borderRadius: radii.md,
      backgroundColor: colors.tint.warning,
    },
    skipped: { flexDirection: 'row', gap: spacing.sm },
    skippedText: { flex: 1 },
  });
