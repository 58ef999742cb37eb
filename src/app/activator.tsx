export { ActivatorPage as default } from '@/pages/activator';
