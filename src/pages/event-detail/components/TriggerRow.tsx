import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Toggle } from '@/components/Toggle';
import { WarningBadge } from '@/components/WarningBadge';
import type { TriggerPreview } from '@/domain/evaluation/trigger-preview';
import type { Trigger } from '@/domain/triggers/trigger';
import { formatTrigger, TRIGGER_TYPE_TEXTS, type TriggerTextContext } from '@/text/trigger-text';
import { type Palette, spacing, useIsLargeText, useThemedStyles } from '@/theme';

import { useTriggerStatus } from '../business/useTriggerStatus';
import { GrantLink } from './GrantLink';

type TriggerRowProps = {
  trigger: Trigger;
  preview: TriggerPreview | undefined;
  textContext: TriggerTextContext;
  onPress: () => void;
  onLongPress: () => void;
  onToggle: (isEnabled: boolean) => void;
  onGrant: () => void;
};

export function TriggerRow({
  trigger,
  preview,
  textContext,
  onToggle,
  onGrant,
  ...pressHandlers
}: TriggerRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const status = useTriggerStatus(preview, textContext);
  const title = formatTrigger(trigger, textContext);
  // Large text needs the width, unless the tile carries a warning.
  const hasTile = !useIsLargeText() || status.tone === 'warning';
  const titleTone = trigger.enabled ? 'primary' : 'secondary';

  return (
    <View testID="trigger-row" style={styles.row}>
      {/* It lies behind the content, so that the Grant link and the switch are not nested in it. */}
      <Pressable
        {...pressHandlers}
        role="button"
        aria-label={`${title}, ${status.text}`}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      {hasTile && (
        <View style={styles.inert}>
          <IconTile icon={TRIGGER_TYPE_TEXTS[trigger.type].icon} tone={titleTone} />
          {status.tone === 'warning' && (
            <View style={styles.badge}>
              <WarningBadge label={status.text} />
            </View>
          )}
        </View>
      )}
      <View style={styles.text}>
        <View aria-hidden style={styles.inert}>
          <AppText variant="rowTitle" tone={titleTone}>
            {title}
          </AppText>
          {!status.isGrantable && (
            <AppText variant="secondary" tone={status.tone}>
              {status.text}
            </AppText>
          )}
        </View>
        {status.isGrantable && <GrantLink problem={status.text} onPress={onGrant} />}
      </View>
      <Toggle label={`Enable ${title}`} value={trigger.enabled} onChange={onToggle} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.row,
      paddingVertical: spacing.gap,
    },
    pressed: { backgroundColor: colors.subtle },
    inert: { pointerEvents: 'none' },
    badge: { position: 'absolute', right: -spacing.xs, bottom: -spacing.sm },
    text: { flex: 1, pointerEvents: 'box-none' },
  });
