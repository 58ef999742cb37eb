import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

const APP_THEME = AndroidConfig.Styles.getAppThemeGroup();

/** Android reads an activity's translucency from its manifest theme, which is this one. */
const LAUNCH_THEME = { name: 'Theme.App.SplashScreen' };

const STYLE_ITEMS = [
  { parent: LAUNCH_THEME, name: 'android:windowIsTranslucent', value: 'true' },
  { parent: APP_THEME, name: 'android:windowIsTranslucent', value: 'true' },
  { parent: APP_THEME, name: 'android:windowBackground', value: '@android:color/transparent' },
];

/**
 * Lets the launcher show behind the Activator; every other screen paints its own background.
 * List it before expo-splash-screen, which replaces the launch theme: style mods run in reverse.
 */
const withTranslucentWindow: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    for (const item of STYLE_ITEMS) {
      stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
        ...item,
        add: true,
      });
    }
    return stylesConfig;
  });

export default withTranslucentWindow;
