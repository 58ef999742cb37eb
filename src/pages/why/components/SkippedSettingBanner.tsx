import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { showError } from '@/components/toast';
import type { SkippedSetting } from '@/domain/settings/skipped-setting';
import { useAccess } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';
import { useGrantPermissions } from '@/pages/common/useGrantPermissions';
import { formatMissingAccess } from '@/text/permission-text';
import { formatSettingValue, getSettingLabel, SKIP_REASON_LABELS } from '@/text/setting-text';

type SkippedSettingBannerProps = { skipped: SkippedSetting; onSetUpShizuku: () => void };

/** A setting that the device did not take, with the ways to fix that. */
export function SkippedSettingBanner({
  skipped,
  onSetUpShizuku,
}: SkippedSettingBannerProps): ReactElement {
  const { deviceSettings } = useApp().services;
  const grantPermissions = useGrantPermissions();
  const { key, value, reason } = skipped;
  const { missingPermissions } = useAccess().getSettingAccess(key);
  const grantableIds = missingPermissions.filter((id) => id !== 'shizuku');
  const canGrant = grantableIds.length > 0;

  function openSystemPanel(): void {
    deviceSettings
      .openSystemPanel(key, value)
      .catch(() => showError('Could not open Android’s settings'));
  }

  const actions = [
    canGrant && { label: 'Grant', onPress: () => void grantPermissions(grantableIds) },
    !canGrant &&
      missingPermissions.includes('shizuku') && {
        label: 'Set up Shizuku',
        onPress: onSetUpShizuku,
      },
    !canGrant && reason !== 'unsupported' && { label: 'Change it', onPress: openSystemPanel },
  ].filter((action) => action !== false);

  return (
    <Banner
      title={`${getSettingLabel(key)}: ${formatSettingValue(skipped)}`}
      message={canGrant ? formatMissingAccess(grantableIds) : SKIP_REASON_LABELS[reason]}
      actions={actions.map((action) => ({
        ...action,
        accessibilityLabel: `${action.label}, ${getSettingLabel(key)}`,
      }))}
    />
  );
}
