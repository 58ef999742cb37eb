import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * With `unspecified`, a translucent activity takes the orientation of the launcher behind it and
 * does not rotate. `user` follows the auto-rotate setting; a fixed orientation would crash API 26.
 * `orientation` in app.json would overwrite this value.
 */
const withUserOrientation: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:screenOrientation'] = 'user';
    return manifestConfig;
  });

export default withUserOrientation;
