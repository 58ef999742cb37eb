export { WeekAheadPage as default } from '@/pages/week-ahead';
