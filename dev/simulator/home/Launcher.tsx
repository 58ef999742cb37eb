import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileIcon } from '@/components/ProfileIcon';
import { spacing } from '@/theme';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { SystemThemeProvider } from '../../system-ui/SystemThemeProvider';
import { AppIcon } from '../components/AppIcon';
import { usePhone } from '../phone-context';
import { IconWidget } from './IconWidget';
import { LauncherIcon } from './LauncherIcon';
import { ListWidget } from './ListWidget';
import { RowWidget } from './RowWidget';

export function Launcher(): ReactElement | null {
  const phone = usePhone();
  const snapshot = usePhoneState(phone, 'homeScreen');
  const pinnedShortcuts = usePhoneState(phone, 'pinnedShortcuts');
  if (!snapshot) return null;

  const openFromWidget = (): void => void phone.launchApp('widget');
  return (
    <View style={styles.launcher}>
      <SystemThemeProvider theme={snapshot.theme}>
        <View style={styles.row}>
          <IconWidget snapshot={snapshot} onOpen={openFromWidget} />
          <RowWidget snapshot={snapshot} onOpen={openFromWidget} />
        </View>
        <ListWidget
          snapshot={snapshot}
          onOpen={openFromWidget}
          onActivate={(id) => void phone.engine.activateProfile(id, { source: 'widget' })}
        />
      </SystemThemeProvider>
      <View style={styles.icons}>
        <LauncherIcon
          label="Attune"
          accessibilityLabel="Attune app icon"
          onPress={() => void phone.launchApp('home')}
        >
          <AppIcon size="lg" />
        </LauncherIcon>
        {pinnedShortcuts.map(({ id, name, icon, color }) => (
          <LauncherIcon
            key={id}
            label={name}
            accessibilityLabel={`${name} shortcut`}
            isDisabled={!snapshot.profiles.some((profile) => profile.id === id)}
            onPress={() => void phone.engine.activateProfile(id, { source: 'shortcut' })}
          >
            <ProfileIcon icon={icon} color={color} size="lg" />
          </LauncherIcon>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  launcher: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  icons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingTop: spacing.sm },
});
