import type { Setup } from '../app-data';
import { createEventDraft, type EventDraft } from '../events/event';
import { PROFILE_COLORS } from '../profiles/appearance';
import { createProfileDraft, type ProfileDraft } from '../profiles/profile';
import type { ProfileSettings } from '../settings/profile-settings';
import { createTrigger } from '../triggers/registry';
import type { Trigger, TriggerParams, TriggerType } from '../triggers/trigger';

export const TEMPLATE_IDS = ['work', 'car', 'night', 'meetings', 'battery'] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** One way to detect a template's situation, with the settings that suit it. */
export type TemplateVariant = { trigger: Trigger; settings: ProfileSettings };

type Template = Pick<ProfileDraft, 'icon' | 'color'> & {
  /** Distinct for each template, so that the order of their starts never decides a conflict. */
  priority: number;
  /** The first is the default. */
  variants: [TemplateVariant, ...TemplateVariant[]];
};

function createVariant<Type extends TriggerType>(
  type: Type,
  params: Partial<TriggerParams<Type>>,
  settings: ProfileSettings,
): TemplateVariant {
  const trigger = createTrigger(type, 'template', 'template');
  const triggerParams = { ...trigger.params, ...params };
  return { trigger: { ...trigger, params: triggerParams } as Trigger, settings };
}

const [BLUE, , ORANGE, VIOLET, PINK, TEAL] = PROFILE_COLORS;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const TEMPLATES: Record<TemplateId, Template> = {
  work: {
    icon: 'briefcase',
    color: BLUE,
    priority: 0,
    variants: [createVariant('time', {}, { ringerMode: 'vibrate' })],
  },
  car: {
    icon: 'car',
    color: ORANGE,
    priority: 3,
    variants: [
      createVariant(
        'accessory',
        { accessories: ['carDock'] },
        { bluetooth: true, volumes: { media: 80 } },
      ),
      // Bluetooth is on already when this trigger matches.
      createVariant('bluetooth', {}, { volumes: { media: 80 } }),
    ],
  },
  night: {
    icon: 'moon',
    color: VIOLET,
    priority: 2,
    variants: [
      createVariant(
        'time',
        { days: EVERY_DAY, start: '22:30', end: '07:00' },
        { ringerMode: 'dnd', brightness: 10 },
      ),
    ],
  },
  meetings: {
    icon: 'people',
    color: PINK,
    priority: 4,
    variants: [createVariant('calendar', {}, { ringerMode: 'silent' })],
  },
  battery: {
    icon: 'battery-half',
    color: TEAL,
    priority: 1,
    variants: [
      createVariant('battery', {}, { autoSync: false, brightness: 20, screenTimeoutSec: 15 }),
    ],
  },
};

/** Such a car trigger would raise the volume in Bluetooth headphones too. */
export function matchesAnyDevice({ trigger }: TemplateVariant): boolean {
  return trigger.type === 'bluetooth' && trigger.params.addresses.length === 0;
}

type TemplateIds = { profileId: string; eventId: string; triggerId: string };
export type TemplateNames = { profileName: string; eventName: string };

/** `name`, or `name` with the lowest free number when one of `items` already has it. */
function createUniqueName(name: string, items: readonly { name: string }[]): string {
  const usedNames = new Set(items.map((item) => item.name));
  let uniqueName = name;
  for (let number = 2; usedNames.has(uniqueName); number += 1) uniqueName = `${name} ${number}`;
  return uniqueName;
}

type TemplateInput = TemplateVariant & TemplateIds & TemplateNames;

/** Equal ids give equal drafts, so saving them twice creates one profile and one event. */
export function createTemplateDrafts(
  templateId: TemplateId,
  { trigger, settings, profileId, eventId, triggerId, profileName, eventName }: TemplateInput,
  { profiles, events }: Setup,
): { profile: ProfileDraft; event: EventDraft } {
  const { icon, color, priority } = TEMPLATES[templateId];
  const otherProfiles = profiles.filter(({ id }) => id !== profileId);
  const otherEvents = events.filter(({ id }) => id !== eventId);
  return {
    profile: {
      ...createProfileDraft(profileId),
      name: createUniqueName(profileName, otherProfiles),
      icon,
      color,
      settings,
    },
    event: {
      ...createEventDraft(eventId),
      name: createUniqueName(eventName, otherEvents),
      priority,
      startProfileId: profileId,
      triggers: [{ ...trigger, id: triggerId, eventId }],
    },
  };
}
