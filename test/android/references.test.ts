import { injectFault, readModuleFiles } from './module-files';
import { listMissingClasses, listMissingResources } from './references';

const files = readModuleFiles();

test('every class that the module names exists', () => {
  expect(listMissingClasses(files)).toEqual([]);
});

test('every resource that the module names exists', () => {
  expect(listMissingResources(files)).toEqual([]);
});

test.each([
  ['AndroidManifest.xml', 'home.tile.ProfileTileService', 'home.tile.Missing'],
  ['expo-module.config.json', 'home.AttuneHomeModule', 'home.Missing'],
  ['ProfileTileService.kt', 'home.snapshot.GlyphRenderer', 'home.snapshot.Missing'],
])('the check reports a missing class in %s', (fileName, original, replacement) => {
  expect(listMissingClasses(injectFault(files, fileName, original, replacement))).toEqual([
    `${fileName}: app.attune.device.${replacement}`,
  ]);
});

test('the check reports a class literal of a missing class', () => {
  const faultyFiles = injectFault(
    files,
    'ListWidgetProvider.kt',
    'ListWidgetService::',
    'Missing::',
  );
  expect(listMissingClasses(faultyFiles)).toEqual([
    'ListWidgetProvider.kt: app.attune.device.home.widgets.Missing',
  ]);
});

test.each([
  ['AndroidManifest.xml', '@xml/attune_widget_row', '@xml/missing', 'xml/missing'],
  ['attune_widget_row.xml', '@drawable/attune_card', '@drawable/missing', 'drawable/missing'],
  ['attune_card.xml', '?attr/attuneBorder', '?attr/missing', 'attr/missing'],
  ['WidgetViews.kt', 'R.id.attune_title', 'R.id.missing', 'id/missing'],
])('the check reports a missing resource in %s', (fileName, original, replacement, resource) => {
  expect(listMissingResources(injectFault(files, fileName, original, replacement))).toEqual([
    `${fileName}: ${resource}`,
  ]);
});
