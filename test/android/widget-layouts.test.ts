import {
  injectFault,
  listCaptures,
  listFiles,
  type ModuleFiles,
  readModuleFiles,
} from './module-files';

/** A launcher refuses the whole widget when it meets a view that RemoteViews does not allow. */
const ALLOWED_TAGS = [
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'ListView',
  'TextView',
  'include',
];

const files = readModuleFiles();

function listUnsupportedTags(moduleFiles: ModuleFiles) {
  return listFiles(moduleFiles, '.xml')
    .filter(([filePath]) => filePath.includes('/res/layout/'))
    .flatMap(([, text]) => listCaptures(text, /<([\w.]+)/g))
    .filter((tag) => !ALLOWED_TAGS.includes(tag));
}

test('the widget layouts use only views that RemoteViews allows', () => {
  expect(listUnsupportedTags(files)).toEqual([]);
});

test('the check reports a plain View', () => {
  const faultyFiles = injectFault(files, 'attune_widget_item_loading.xml', '<FrameLayout', '<View');
  expect(listUnsupportedTags(faultyFiles)).toEqual(['View']);
});
