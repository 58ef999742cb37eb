import { toTimestamp } from '@/domain/timestamps';
import type { CallReading } from '@/domain/triggers/call';

import { createAnswer, type Snapshot, type SourceAdapter } from '../source-adapter';

const CALL_STATES = { IDLE: 'idle', RINGING: 'ringing', OFFHOOK: 'active' } as const;

type Call = {
  isAnswered: boolean;
  /** The party of the answered call, which a second, waiting caller does not replace. */
  activeNumber: string | null;
  ringingNumber: string | null;
};

/** Android 9+ broadcasts each state twice, with and without the number, in either order. */
function replayBroadcasts(broadcasts: Snapshot<'call'>['occurrences']): {
  currentCall: Call | null;
  missedCalls: CallReading['missedCalls'];
} {
  const missedCalls: CallReading['missedCalls'] = [];
  let call: Call | null = null;

  for (const { state, phoneNumber, atMs } of broadcasts) {
    if (state === 'IDLE') {
      if (call && !call.isAnswered) {
        missedCalls.push({ phoneNumber: call.ringingNumber, at: toTimestamp(atMs) });
      }
      call = null;
      continue;
    }

    call ??= { isAnswered: false, activeNumber: null, ringingNumber: null };
    if (state === 'RINGING') {
      // A withheld number is an empty string; the broadcast without the number has null.
      if (phoneNumber !== null) call.ringingNumber = phoneNumber || null;
    } else {
      call.activeNumber ??= (call.isAnswered ? null : call.ringingNumber) ?? (phoneNumber || null);
      call.isAnswered = true;
    }
  }
  return { currentCall: call, missedCalls };
}

export const callAdapter: SourceAdapter<'call'> = {
  convertSnapshot({ state, occurrences }) {
    const { currentCall, missedCalls } = replayBroadcasts(occurrences);
    const phoneNumbers = {
      IDLE: null,
      RINGING: currentCall?.ringingNumber,
      // The phone's state can be ahead of its broadcasts.
      OFFHOOK: currentCall?.isAnswered ? currentCall.activeNumber : currentCall?.ringingNumber,
    };
    return createAnswer({
      callState: CALL_STATES[state],
      phoneNumber: phoneNumbers[state] ?? null,
      missedCalls,
    });
  },
};
