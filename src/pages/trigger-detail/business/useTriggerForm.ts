import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { findParamErrors, type ParamErrors } from '@/domain/triggers/param-errors';
import { type Trigger, triggerSchema } from '@/domain/triggers/trigger';

type TriggerForm = {
  trigger: Trigger;
  setTrigger: (trigger: Trigger) => void;
  isDirty: boolean;
  isValid: boolean;
  /** Empty until the first attempt to submit. */
  errors: ParamErrors;
  submitForm: () => void;
};

/** Uses plain state: react-hook-form's typed field paths cannot narrow the union of 17 `params`. */
export function useTriggerForm(
  initialTrigger: Trigger,
  onSubmit: (trigger: Trigger) => void,
): TriggerForm {
  const [trigger, setTrigger] = useState(initialTrigger);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findParamErrors(trigger);
  const isValid = isEmpty(errors);

  function submitForm(): void {
    setIsSubmitted(true);
    if (isValid) onSubmit(triggerSchema.parse(trigger));
  }

  return {
    trigger,
    setTrigger,
    isDirty: !isEqual(trigger, initialTrigger),
    isValid,
    errors: isSubmitted ? errors : {},
    submitForm,
  };
}
