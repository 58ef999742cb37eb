export { HistoryPage as default } from '@/pages/history';
