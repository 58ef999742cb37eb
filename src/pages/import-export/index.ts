export { ImportExportPage } from './view/ImportExportPage';
