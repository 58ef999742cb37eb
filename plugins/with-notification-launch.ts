import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const OPEN_APP_ACTION = 'expo.modules.notifications.OPEN_APP_ACTION';

/**
 * expo-notifications opens the app with OPEN_APP_ACTION when an activity accepts it, and otherwise
 * with the launcher's intent. The action tells a notification tap from a tap on the home icon.
 */
const withNotificationLaunch: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const otherFilters = (activity['intent-filter'] ?? []).filter(
      (filter) => filter.action?.[0]?.$['android:name'] !== OPEN_APP_ACTION,
    );
    activity['intent-filter'] = [
      ...otherFilters,
      {
        action: [{ $: { 'android:name': OPEN_APP_ACTION } }],
        category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
      },
    ];
    return manifestConfig;
  });

export default withNotificationLaunch;
