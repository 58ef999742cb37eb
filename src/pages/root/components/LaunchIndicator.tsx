import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { LoadingState } from '@/components/LoadingState';

const SPLASH_TIMEOUT_MS = 1000;

void SplashScreen.preventAutoHideAsync();

/**
 * Holds the splash screen while it is mounted, and replaces it with a spinner after a timeout.
 * It has no background, because the launch may turn out to be for the standalone Activator.
 */
export function LaunchIndicator(): ReactElement | null {
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    if (isTimedOut) return;
    const timer = setTimeout(() => setIsTimedOut(true), SPLASH_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      SplashScreen.hide();
    };
  }, [isTimedOut]);

  if (!isTimedOut) return null;
  return (
    <View style={styles.frame}>
      <Card>
        <LoadingState label="Opening Attune" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
