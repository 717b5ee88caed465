import { EVENT_KINDS } from '../match/event-types';
import type { MatchDoc, MatchEvent } from '../match/types';
import { memoByRef } from '../memo';

function hasReason({ reason }: MatchEvent): boolean {
  return reason !== undefined && reason !== 'tactical';
}

export function hasHealthData(doc: MatchDoc): boolean {
  return doc.events.some((event) => EVENT_KINDS[event.type].medical || hasReason(event));
}

/** The match as others may see it: no assessments, and no reason for any substitution. */
export const withoutHealthData = memoByRef((doc: MatchDoc): MatchDoc => ({
  ...doc,
  events: doc.events
    .filter((event) => !EVENT_KINDS[event.type].medical)
    .map((event) => (hasReason(event) ? { ...event, reason: undefined } : event)),
}));
