export { EditEventPage } from './view/EditEventPage';
export { NewEventPage } from './view/NewEventPage';
