import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';

import { PanelItem } from './PanelItem';

const LINKS: { label: string; icon: IconName; href: Href }[] = [
  { label: 'Week ahead', icon: 'calendar-outline', href: '/week-ahead' },
  { label: 'History', icon: 'time-outline', href: '/history' },
  { label: 'Import / Export', icon: 'swap-vertical-outline', href: '/import-export' },
  { label: 'Settings', icon: 'settings-outline', href: '/settings' },
];

export function PanelLinks({ onChosen }: { onChosen: () => void }): ReactElement {
  function openLink(href: Href): void {
    onChosen();
    router.navigate(href);
  }

  return (
    <View>
      {LINKS.map(({ label, icon, href }) => (
        <PanelItem
          key={label}
          role="link"
          icon={icon}
          label={label}
          onPress={() => openLink(href)}
        />
      ))}
    </View>
  );
}
