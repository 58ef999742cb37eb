export { WhyPage as default } from '@/pages/why';
