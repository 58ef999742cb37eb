export { ActivatorPage } from './view/ActivatorPage';
