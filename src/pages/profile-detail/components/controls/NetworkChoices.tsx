import type { ReactElement } from 'react';
import { View } from 'react-native';
import union from 'lodash/union';

import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { OptionRow } from '@/components/OptionRow';
import { useAccess } from '@/hooks/useAccess';
import { useVisibleNetworks } from '@/hooks/useVisibleNetworks';
import { useGrantPermissions } from '@/pages/common/useGrantPermissions';

type NetworkChoicesProps = { value: string | undefined; onChoose: (ssid: string) => void };

/** The chosen network, the connected one and those in range. */
export function NetworkChoices({ value, onChoose }: NetworkChoicesProps): ReactElement {
  const networks = useVisibleNetworks();
  const { missingPermissions } = useAccess().getTriggerAccess('wifi');
  const grantPermissions = useGrantPermissions();
  const ssids = union(value ? [value] : [], networks.ssids);

  return (
    <>
      {missingPermissions.length > 0 && (
        <Banner
          message="Android shows network names only to apps with location access."
          actions={[{ label: 'Grant', onPress: () => void grantPermissions(missingPermissions) }]}
        />
      )}
      {ssids.length > 0 && (
        <View role="radiogroup" aria-label="Networks">
          {ssids.map((ssid) => (
            <OptionRow
              key={ssid}
              role="radio"
              option={{
                value: ssid,
                label: ssid,
                description: ssid === networks.connectedSsid ? 'Connected now' : undefined,
                leading: <IconTile icon="wifi" />,
              }}
              isSelected={ssid === value}
              onPress={() => onChoose(ssid)}
            />
          ))}
        </View>
      )}
    </>
  );
}
