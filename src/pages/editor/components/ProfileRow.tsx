import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ProfileIcon } from '@/components/ProfileIcon';
import { WarningBadge } from '@/components/WarningBadge';
import { indexById } from '@/domain/collections';
import { getEffectiveSettings, listSourceProfiles } from '@/domain/profiles/source-chain';
import { flattenSettings, getSettingKeys } from '@/domain/settings/setting-values';
import { useAccess } from '@/hooks/useAccess';
import { useEngineState } from '@/hooks/useEngineState';
import type { CatalogItem } from '@/ports/device-catalogs';
import { formatProfileSummary } from '@/text/editor-text';
import { spacing } from '@/theme';

import { getAccessWarning } from '../business/access-warning';
import { ItemCard, type ItemRowProps } from './ItemCard';
import { ItemTitle } from './ItemTitle';

type ProfileRowProps = ItemRowProps & { apps: CatalogItem[] | undefined };

export function ProfileRow({ apps, ...rowProps }: ProfileRowProps): ReactElement | null {
  const { getSettingAccess } = useAccess();
  const profiles = useEngineState(({ data }) => data.profiles);
  const isActive = useEngineState(({ data }) => data.appSettings.activeProfileId === rowProps.id);
  const profile = indexById(profiles).get(rowProps.id);
  if (!profile) return null;

  const summary = formatProfileSummary(flattenSettings(profile.settings), {
    sourceName: listSourceProfiles(profile, profiles)[0]?.name,
    appName: apps?.find(({ id }) => id === profile.settings.launchAppId)?.name,
  });
  const settingKeys = getSettingKeys(getEffectiveSettings(profile, profiles));
  const warning = getAccessWarning(settingKeys.map(getSettingAccess));

  return (
    <ItemCard testID="profile-row" {...rowProps}>
      <ProfileIcon icon={profile.icon} color={profile.color} />
      <ItemTitle name={profile.name} summary={summary} />
      {(isActive || warning !== null) && (
        <View style={styles.badges}>
          {warning !== null && <WarningBadge label={warning} />}
          {isActive && <Badge label="Active" tone="accent" />}
        </View>
      )}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
