import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const DISABLED_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_data_collection_default_enabled',
];

/** expo-notifications links Firebase Messaging, which must never register or report anything. */
const withoutFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const flag of DISABLED_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return manifestConfig;
  });

export default withoutFirebase;
