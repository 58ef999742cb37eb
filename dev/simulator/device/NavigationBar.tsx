import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme';

import { usePhoneState } from '../../browser-phone/usePhoneState';
import { usePhone } from '../phone-context';

export function NavigationBar(): ReactElement {
  const phone = usePhone();
  const isWindowInFront = usePhoneState(phone, 'isWindowInFront');
  return (
    <View style={styles.bar}>
      {isWindowInFront ? (
        <Button
          label="Go to home screen"
          icon="ellipse-outline"
          variant="text"
          size="compact"
          onPress={() => phone.updateState({ isWindowInFront: false })}
        />
      ) : (
        <Button
          label="Return from recent apps"
          icon="square-outline"
          variant="text"
          size="compact"
          onPress={() => void phone.launchApp(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignItems: 'center', paddingHorizontal: spacing.xl } });
