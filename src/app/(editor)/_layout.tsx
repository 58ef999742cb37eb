export { DrawerLayout as default } from '@/pages/editor';
