export { Activator } from './view/Activator';
export { ActivatorPage } from './view/ActivatorPage';
