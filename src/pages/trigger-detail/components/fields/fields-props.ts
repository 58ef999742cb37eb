import type { ParamErrors } from '@/domain/triggers/param-errors';
import type { TriggerParams, TriggerType } from '@/domain/triggers/trigger';

export type FieldsProps<Type extends TriggerType> = {
  params: TriggerParams<Type>;
  onChange: (changes: Partial<TriggerParams<Type>>) => void;
  errors: ParamErrors;
};
