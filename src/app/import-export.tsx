export { ImportExportPage as default } from '@/pages/import-export';
