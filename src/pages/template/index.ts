export { TemplatePage } from './view/TemplatePage';
