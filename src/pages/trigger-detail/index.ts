export { getAccessProblem } from './business/access-problem';
export { TriggerParamsFields } from './components/TriggerParamsFields';
export { TriggerDetailPage } from './view/TriggerDetailPage';
