import type { Draft } from '@/lib/log/draft';
import { newestEvent } from '@/lib/match/document';
import { eventsLost, lastUndoable, record, removeEvents, restoreEvents } from '@/lib/match/event-commands';
import type { Command, MatchDoc, MatchEvent } from '@/lib/match/types';
import { eventText } from '@/lib/match/wording';

import { loadedMatch, runCommand } from './matches';
import { showNotice } from './notices';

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

/** Deletes or edits in the log, says so in `text`, and offers Restore. */
export function correctLog(id: string, command: Command, text: string): void {
  const before = loadedMatch(id);
  const after = runCommand(id, command);
  if (!before || !after) return;
  const restore = restoreEvents(eventsLost(before, after));
  showNotice({ text, action: { label: 'Restore', testID: 'restore', run: () => runCommand(id, restore) } });
}

/** Logs an event that was missed at the time, and offers to take it out again. */
export function addMissed(id: string, draft: Draft): void {
  const after = runCommand(id, record(draft, draft));
  const event = after && newestEvent(after);
  if (!event) return;
  showNotice({
    text: `Added: ${eventText(after.match, event)}`,
    action: { label: 'Remove', testID: 'remove-added', run: () => runCommand(id, removeEvents([event.id])) },
  });
}
