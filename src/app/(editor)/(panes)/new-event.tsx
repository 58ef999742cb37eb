export { NewEventPage as default } from '@/pages/event-detail';
