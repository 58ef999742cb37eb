import { formatCount } from './list-text';

/** "3 profiles and 1 event". */
export function formatSetupCounts(profileCount: number, eventCount: number): string {
  return `${formatCount(profileCount, 'profile')} and ${formatCount(eventCount, 'event')}`;
}
