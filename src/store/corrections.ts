import { lastUndoable, removeEvents, restoreEvents } from '@/lib/match/event-commands';
import type { MatchDoc, MatchEvent } from '@/lib/match/types';

import { loadedMatch, runCommand } from './matches';

const redoStacks = new Map<string, { nextSeq: number; events: MatchEvent[] }>();

/** Any new event moves `nextSeq` on, which leaves the old stack behind. */
function redoStack({ match: { id, nextSeq } }: MatchDoc): MatchEvent[] {
  const stack = redoStacks.get(id);
  if (stack?.nextSeq === nextSeq) return stack.events;
  const events: MatchEvent[] = [];
  redoStacks.set(id, { nextSeq, events });
  return events;
}

/** Removes the last event that the scorer entered, and returns it. */
export function undoLast(id: string): MatchEvent | undefined {
  const doc = loadedMatch(id);
  const event = doc && lastUndoable(doc);
  const after = event && runCommand(id, removeEvents([event.id]));
  if (!after) return undefined;
  redoStack(after).push(event);
  return event;
}

/** Brings back the last event undone, and returns it. */
export function redoLast(id: string): MatchEvent | undefined {
  const doc = loadedMatch(id);
  const stack = doc ? redoStack(doc) : [];
  const event = stack.at(-1);
  return event && runCommand(id, restoreEvents([event])) && stack.pop();
}
