import type {
  AndroidConfig,
  ConfigPlugin,
  ExportedConfig,
  ExportedConfigWithProps,
  Mod,
} from 'expo/config-plugins';

import appJson from '../../app.json';
import withRestoredLaunch from '../../plugins/with-restored-launch';
import withUserOrientation from '../../plugins/with-user-orientation';
import withoutDeviceTransfer from '../../plugins/without-device-transfer';
import { listCaptures, readModuleFiles, RESOURCE_DIRECTORY } from './module-files';

const MAIN_ACTIVITY_SOURCE = `override fun onCreate(savedInstanceState: Bundle?) {
  super.onCreate(null)
}`;

async function applyPlugin<T>(
  plugin: ConfigPlugin,
  modName: 'manifest' | 'mainActivity',
  modResults: T,
) {
  const config: ExportedConfig = plugin({ name: 'Attune', slug: 'attune' });
  const mod = config.mods?.android?.[modName] as unknown as Mod<T>;
  const result = await mod({ ...config, modResults, modRequest: {} } as ExportedConfigWithProps<T>);
  return result.modResults;
}

async function applyToApplication(plugin: ConfigPlugin) {
  const application: AndroidConfig.Manifest.ManifestApplication = {
    $: { 'android:name': '.MainApplication' },
    activity: [{ $: { 'android:name': '.MainActivity' } }],
  };
  await applyPlugin(plugin, 'manifest', { manifest: { application: [application] } });
  return application;
}

async function applyToMainActivity(contents: string) {
  return (await applyPlugin(withRestoredLaunch, 'mainActivity', { contents })).contents;
}

test('the main activity follows the auto-rotate setting', async () => {
  const { activity } = await applyToApplication(withUserOrientation);
  expect(activity?.[0]?.$['android:screenOrientation']).toBe('user');
});

test('app.json does not overwrite the orientation', () => {
  expect(appJson.expo).not.toHaveProperty('orientation');
});

test('a device transfer excludes every storage domain that the app uses', async () => {
  const reference = (await applyToApplication(withoutDeviceTransfer)).$[
    'android:dataExtractionRules'
  ];
  const rules = readModuleFiles()[`${RESOURCE_DIRECTORY}/${reference?.slice(1)}.xml`] ?? '';
  const [transferRules = ''] = listCaptures(rules, /<device-transfer>(.*)<\/device-transfer>/gs);
  expect(listCaptures(transferRules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
  );
});

test('a restored activity flags its intent before the launch is reported', async () => {
  expect(await applyToMainActivity(MAIN_ACTIVITY_SOURCE)).toMatch(
    /savedInstanceState != null.*LAUNCHED_FROM_HISTORY.*super\.onCreate/s,
  );
});

test('a second prebuild leaves the main activity unchanged', async () => {
  const source = await applyToMainActivity(MAIN_ACTIVITY_SOURCE);
  expect(await applyToMainActivity(source)).toBe(source);
});
