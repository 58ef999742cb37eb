export { WeekAheadPage } from './view/WeekAheadPage';
