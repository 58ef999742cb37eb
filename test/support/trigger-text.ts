import { createTrigger } from '@/domain/triggers/registry';
import type { Trigger, TriggerParams, TriggerType } from '@/domain/triggers/trigger';
import type { TriggerTextContext } from '@/text/trigger-text';

export const TEXT_CONTEXT: TriggerTextContext = {
  locale: { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 },
  apps: [{ id: 'com.maps', name: 'Maps' }],
  bluetoothDevices: [{ id: 'AA:01', name: 'Car stereo' }],
};

/** The type's default trigger with `params` laid over it. */
export function buildTrigger<Type extends TriggerType>(
  type: Type,
  params: Partial<TriggerParams<Type>> = {},
) {
  const trigger = createTrigger(type, 'trigger', 'event');
  return { ...trigger, params: { ...trigger.params, ...params } } as Trigger;
}
