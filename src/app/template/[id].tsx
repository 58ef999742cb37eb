export { TemplatePage as default } from '@/pages/template';
