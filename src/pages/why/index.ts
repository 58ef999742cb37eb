export { WhyPage } from './view/WhyPage';
