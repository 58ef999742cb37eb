import { type Trigger, triggerSchema } from './trigger';

/** Validation messages by parameter name. */
export type ParamErrors = Partial<Record<string, string>>;

/** Returns the first message of each invalid parameter; an empty record when `trigger` is valid. */
export function findParamErrors(trigger: Trigger): ParamErrors {
  const errors: ParamErrors = {};
  for (const { path, message } of triggerSchema.safeParse(trigger).error?.issues ?? []) {
    const [, paramName] = path;
    errors[String(paramName)] ??= message;
  }
  return errors;
}
