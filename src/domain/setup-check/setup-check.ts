import type { EventDraft } from '../events/event';
import { applyEventOptions } from '../events/event-edits';
import type { CheckContext } from './check-context';
import { createCheckedEvent } from './checked-event';
import { findEventProblem } from './event-problems';
import type { EventProblem, Finding } from './finding';
import { listProfileProblems } from './profile-problems';

/** The problems of the enabled events, then those of the profiles. */
export function listFindings(context: CheckContext): Finding[] {
  const eventFindings = context.checkedEvents.flatMap((checked): Finding[] => {
    const { id, name } = checked.event;
    const problem = findEventProblem(checked, context);
    return problem ? [{ subject: 'event', id, name, problem }] : [];
  });
  const profileFindings = context.profiles.flatMap((profile) =>
    listProfileProblems(profile, context)
      // The event's own finding reports this.
      .filter((problem) => problem.type !== 'blocksTrigger' || !problem.isStartProfile)
      .map((problem): Finding => {
        return { subject: 'profile', id: profile.id, name: profile.name, problem };
      }),
  );
  return [...eventFindings, ...profileFindings];
}

/** `manualOrder` is the event's index in the list, which for a new event is its length. */
export function findDraftProblem(
  { triggers, ...options }: EventDraft,
  manualOrder: number,
  context: CheckContext,
): EventProblem | undefined {
  const isBlank = triggers.length === 0 && options.startProfileId === null;
  if (isBlank) return undefined;
  const event = { ...applyEventOptions(undefined, options, 0), manualOrder };
  const checked = createCheckedEvent(event, triggers, context.profiles, context.isSupported);
  return findEventProblem(checked, context);
}
