export { HistoryPage } from './view/HistoryPage';
