import type { ProfileIconName } from '@/domain/profiles/appearance';

const ICONS_BY_PATTERN: [RegExp, ProfileIconName][] = [
  [/\b(work|office)\b/i, 'briefcase'],
  [/\bhome\b/i, 'home'],
  [/\b(car|drive|driving)\b/i, 'car'],
  [/\b(night|sleep|bedtime)\b/i, 'moon'],
  [/\bmeetings?\b/i, 'people'],
  [/\b(battery|saver)\b/i, 'battery-half'],
  [/\b(gym|workout)\b/i, 'barbell'],
  [/\b(school|class|study)\b/i, 'school'],
  [/\b(flight|travel)\b/i, 'airplane'],
  [/\b(silent|quiet|mute)\b/i, 'volume-mute'],
];

/** The icon of a new profile named `name`, until the owner picks one. */
export function suggestIcon(name: string): ProfileIconName {
  return ICONS_BY_PATTERN.find(([pattern]) => pattern.test(name))?.[1] ?? 'star';
}
