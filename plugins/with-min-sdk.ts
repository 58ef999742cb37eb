import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const withMinSdk: ConfigPlugin<{ apiLevel: number }> = (config, { apiLevel }) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'android.minSdkVersion',
      String(apiLevel),
    );
    return gradleConfig;
  });

export default withMinSdk;
