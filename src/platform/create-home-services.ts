import Ionicons from '@expo/vector-icons/Ionicons';
import { requireNativeModule } from 'expo';
import * as ExpoNotifications from 'expo-notifications';
import { Appearance, AppState, Platform, ToastAndroid } from 'react-native';

import type { Services } from '@/ports/services';

import type { HomeModule } from '../../modules/attune-device/src/home-module';
import { createAndroidAppWindow } from './home/android-app-window';
import { createAndroidHomeScreen } from './home/android-home-screen';
import { createAndroidNotifications } from './notifications/android-notifications';

export function createHomeServices(): Pick<Services, 'notifications' | 'homeScreen' | 'appWindow'> {
  const homeModule = requireNativeModule<HomeModule>('AttuneHome');
  return {
    appWindow: createAndroidAppWindow(homeModule, Appearance),
    homeScreen: createAndroidHomeScreen(homeModule, Ionicons.glyphMap),
    notifications: createAndroidNotifications({
      homeModule,
      library: ExpoNotifications,
      apiLevel: Number(Platform.Version),
      showToast: (text) => ToastAndroid.show(text, ToastAndroid.SHORT),
      addForegroundListener(listener) {
        AppState.addEventListener('change', (state) => {
          if (state === 'active') listener().catch(console.warn);
        });
      },
    }),
  };
}
