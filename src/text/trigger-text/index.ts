export { formatCatalogItems, type TriggerTextContext } from './context';
export { formatTrigger, formatTriggerBrief, formatTriggerCondition } from './format-trigger';
export { TRIGGER_TYPE_TEXTS } from './type-texts';
export { formatMatchCount, formatPreview, MATCHES_NOW } from './preview-text';
export { ACCESSORY_NAMES, formatDistance, listWeekdays, POSITION_NAMES } from './value-text';
