export { EditorPage as default } from '@/pages/editor';
