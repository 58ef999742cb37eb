export { NotFoundPage } from './view/NotFoundPage';
