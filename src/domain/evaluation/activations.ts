import type { Activation } from '../activation-log';
import { indexById } from '../collections';
import type { Profile } from '../profiles/profile';
import { toTimestamp } from '../timestamps';
import type { LayerOutcome } from './device-writes';
import type { LayerChange } from './layer-changes';

const SETUP_EDIT: LayerChange = { cause: 'setupEdited', source: 'manual' };

/** The change that put the active profile on top, or undefined when it was there already. */
function findActivatingChange(
  changes: readonly LayerChange[],
  { activeLayer: previous }: LayerOutcome,
  { activeLayer }: LayerOutcome,
): LayerChange | undefined {
  const isSameProfile = previous?.profileId === activeLayer?.profileId;
  if (previous?.id === activeLayer?.id && (isSameProfile || activeLayer?.isProfileDeleted)) {
    return undefined;
  }
  return (
    changes.find(({ addedLayer }) => addedLayer && addedLayer.id === activeLayer?.id) ??
    changes.find(({ endedLayer }) => endedLayer && endedLayer.id === previous?.id) ??
    changes.findLast(({ cause }) => cause !== 'eventStarted') ??
    SETUP_EDIT
  );
}

type ActivationInput = {
  changes: readonly LayerChange[];
  before: LayerOutcome;
  after: LayerOutcome;
  hasWrites: boolean;
  profiles: readonly Profile[];
  nowMs: number;
};

/** Describes an evaluation for the log. The entry that changed the active profile comes last. */
export function listActivations(input: ActivationInput): Activation[] {
  const { changes, before, after, hasWrites, profiles, nowMs } = input;
  const activatingChange = findActivatingChange(changes, before, after);
  const loggedChanges = changes.filter((change) => change !== activatingChange);
  if (activatingChange) loggedChanges.push(activatingChange);
  if (loggedChanges.length === 0 && hasWrites) loggedChanges.push(SETUP_EDIT);

  const at = toTimestamp(nowMs);
  return loggedChanges.map((change) => {
    const isActive = change === activatingChange;
    const layer = isActive || change === SETUP_EDIT ? after.activeLayer : change.addedLayer;
    const profile = layer?.profileId ? indexById(profiles).get(layer.profileId) : undefined;
    return {
      profileId: profile?.id ?? null,
      profileName: profile?.name ?? null,
      source: change.source,
      cause: change.cause,
      eventId: change.event?.id ?? null,
      eventName: change.event?.name ?? null,
      at,
      isActive,
    };
  });
}
