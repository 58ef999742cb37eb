import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** From API 31, `allowBackup: false` does not stop a device-to-device transfer of the app's data. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/attune_data_extraction_rules';
    return manifestConfig;
  });

export default withoutDeviceTransfer;
