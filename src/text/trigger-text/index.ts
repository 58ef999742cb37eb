export type { TriggerTextContext } from './context';
export { formatTrigger, formatTriggerBrief, formatTriggerCondition } from './format-trigger';
export { TRIGGER_TYPE_TEXTS } from './type-texts';
