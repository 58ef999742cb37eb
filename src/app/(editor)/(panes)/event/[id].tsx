export { EditEventPage as default } from '@/pages/event-detail';
