import {
  injectFault,
  listCaptures,
  MANIFEST_PATH,
  type ModuleFiles,
  readModuleFiles,
} from './module-files';
import { indexDeclarations, qualifyClassName } from './references';

const files = readModuleFiles();

function listComponents(moduleFiles: ModuleFiles) {
  const tags = listCaptures(
    moduleFiles[MANIFEST_PATH] ?? '',
    /(<(?:activity|service|receiver|provider)\b[^>]*>)/g,
  );
  return tags.map((tag) => ({
    className: qualifyClassName(/android:name="([\w.]+)"/.exec(tag)?.[1] ?? ''),
    isExported: !tag.includes('android:exported="false"'),
  }));
}

function listExportedActivators(moduleFiles: ModuleFiles) {
  const sources = indexDeclarations(moduleFiles);
  return listComponents(moduleFiles)
    .filter(({ isExported }) => isExported)
    .map(({ className }) => className)
    .filter((className) => /activateProfile|resumeEvents/.test(sources.get(className) ?? ''));
}

test('no component that can activate a profile is exported', () => {
  expect(listExportedActivators(files)).toEqual([]);
});

test.each([
  'activation.WidgetActivationReceiver',
  'activation.ShortcutActivationActivity',
  'notifications.StatusNotificationReceiver',
])('the check reports %s when it is exported', (name) => {
  const exportedFlag = new RegExp(`(${name}"[^>]*android:exported=)"false"`);
  const faultyFiles = injectFault(files, MANIFEST_PATH, exportedFlag, '$1"true"');
  expect(listExportedActivators(faultyFiles)).toEqual([`app.attune.device.home.${name}`]);
});

test('the check reports an exported component that gains the ability to activate', () => {
  const faultyFiles = injectFault(
    files,
    'ProfileTileService.kt',
    'openActivator',
    'activateProfile',
  );
  expect(listExportedActivators(faultyFiles)).toEqual([
    'app.attune.device.home.tile.ProfileTileService',
  ]);
});
