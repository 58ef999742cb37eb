export { PanesLayout as default } from '@/pages/editor';

export const unstable_settings = { anchor: 'index' };
