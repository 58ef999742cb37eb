import type { Setup } from './app-data';
import { indexById } from './collections';
import { findSourceChainProblem } from './profiles/source-chain';

const MAX_ITEM_COUNTS = { profiles: 1000, events: 1000, triggers: 5000 };
const COLLECTION_NAMES = ['profiles', 'events', 'triggers'] as const;

function findCollectionProblem(setup: Setup): string | null {
  for (const name of COLLECTION_NAMES) {
    const items: { id: string }[] = setup[name];
    if (items.length > MAX_ITEM_COUNTS[name]) {
      return `Attune holds at most ${MAX_ITEM_COUNTS[name].toLocaleString('en')} ${name}`;
    }
    if (indexById(items).size < items.length) return `Two ${name} have the same id`;
  }
  return null;
}

function findReferenceProblem({ profiles, events, triggers }: Setup): string | null {
  const isMissing = (id: string | null): boolean => id !== null && !indexById(profiles).has(id);

  const profile = profiles.find(({ sourceProfileId }) => isMissing(sourceProfileId));
  if (profile) return `The source profile of “${profile.name}” is missing`;

  const event = events.find(
    (item) => isMissing(item.startProfileId) || isMissing(item.endProfileId),
  );
  if (event) return `A profile that “${event.name}” uses is missing`;

  const eventsById = indexById(events);
  const hasOrphan = triggers.some(({ eventId }) => !eventsById.has(eventId));
  return hasOrphan ? 'A trigger belongs to an event that is missing' : null;
}

/** Checks the rules that span several items. Returns the owner's message, or null. */
export function findSetupProblem(setup: Setup): string | null {
  return (
    findCollectionProblem(setup) ??
    findReferenceProblem(setup) ??
    findSourceChainProblem(setup.profiles)
  );
}
