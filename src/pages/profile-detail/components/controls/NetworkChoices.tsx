import type { ReactElement } from 'react';
import { View } from 'react-native';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { OptionRow } from '@/components/OptionRow';
import { useAccess } from '@/hooks/useAccess';
import { useGrantPermissions } from '@/pages/common/useGrantPermissions';

import { useWifiReading } from '../../business/useWifiReading';

type NetworkChoicesProps = { value: string | undefined; onChoose: (ssid: string) => void };

/** The chosen network, the connected one and those in range. */
export function NetworkChoices({ value, onChoose }: NetworkChoicesProps): ReactElement {
  const reading = useWifiReading();
  const { missingPermissions } = useAccess().getTriggerAccess('wifi');
  const grantPermissions = useGrantPermissions();
  const ssids = uniq(compact([value, reading?.connectedSsid, ...(reading?.nearbySsids ?? [])]));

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
                description: ssid === reading?.connectedSsid ? 'Connected now' : undefined,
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
