import { create } from 'zustand';

import { now } from '@/device/time';
import { needsNudge } from '@/lib/match/clock';
import { newestEvent } from '@/lib/match/document';
import { editEvent, record, type Entry } from '@/lib/match/event-commands';
import { isUnassigned, type TeamEvent } from '@/lib/match/event-types';
import { scoreOf } from '@/lib/match/score';
import type { Command, EventType, MatchDoc, MatchEvent, Team } from '@/lib/match/types';
import { eventText, scoreText } from '@/lib/match/wording';

import { redoLast, undoLast } from './corrections';
import { giveFeedback } from './feedback';
import { runCommand } from './matches';
import { clearNotice } from './notices';

const DOUBLE_TAP_MS = 300;

export type Prompt =
  /** An action is logged, and waits for its number. */
  | { kind: 'asking'; eventId: string }
  | { kind: 'logged'; eventId: string }
  /** What Redo would bring back, the next one last. */
  | { kind: 'undone'; events: MatchEvent[] }
  | { kind: 'player'; number: number };

/** Where the scorer's hand is on one match's pad. None of it is stored: the log already holds every tap. */
export interface Pad {
  team: Team;
  prompt?: Prompt;
  lastAction?: { type: EventType; at: number };
  /** The `clockStoppedAt` of a long pause during which an action was entered. */
  nudgedPause?: string;
}

const FRESH: Pad = { team: 'home' };
const usePads = create<Record<string, Pad>>(() => ({}));

export function usePad(id: string): Pad {
  return usePads((pads) => pads[id] ?? FRESH);
}

function padOf(id: string): Pad {
  return usePads.getState()[id] ?? FRESH;
}

/** Every touch of the pad ends the last prompt and the double-tap guard. */
function touch(id: string, changes: Partial<Pad> = {}): void {
  usePads.setState({ [id]: { ...padOf(id), prompt: undefined, lastAction: undefined, ...changes } });
}

export function clearPrompt(id: string): void {
  touch(id);
}

export function chooseTeam(id: string, team: Team): void {
  touch(id, { team });
}

/** Puts the event that was just logged on the prompt line. */
export function showLogged(doc: MatchDoc): void {
  const { match } = doc;
  const event = newestEvent(doc);
  if (!event) return;
  clearNotice();
  touch(match.id, {
    prompt: { kind: isUnassigned(event) ? 'asking' : 'logged', eventId: event.id },
    lastAction: { type: event.type, at: now() },
    nudgedPause: needsNudge(match, now()) ? match.clockStoppedAt : undefined,
  });
  giveFeedback('entry', eventText(match, event) + (event.points ? `. ${scoreText(scoreOf(doc))}` : ''));
}

/** Logs an action for the pad's team at the first tap. */
export function pressAction(id: string, type: EventType, details?: Partial<Entry>): void {
  const { team, lastAction } = padOf(id);
  if (lastAction?.type === type && Math.abs(now() - lastAction.at) < DOUBLE_TAP_MS) return;
  const doc = runCommand(id, record({ type, team, ...details }));
  if (doc) showLogged(doc);
}

export function isAsking(id: string): boolean {
  return padOf(id).prompt?.kind === 'asking';
}

export function pressNumber(id: string, number: number): void {
  const { prompt } = padOf(id);
  clearNotice();
  if (prompt?.kind !== 'asking') return touch(id, { prompt: { kind: 'player', number } });
  touch(id, { prompt: { kind: 'logged', eventId: prompt.eventId } });
  if (runCommand(id, editEvent(prompt.eventId, { playerNumber: number }))) giveFeedback('entry');
}

export function skipNumber(id: string): void {
  const { prompt } = padOf(id);
  if (prompt?.kind === 'asking') touch(id, { prompt: { ...prompt, kind: 'logged' } });
}

/** Asks for an event's number again, after a wrong one. */
export function askAgain({ matchId, id, team }: TeamEvent): void {
  touch(matchId, { team, prompt: { kind: 'asking', eventId: id } });
}

function undoneEvents(id: string): MatchEvent[] {
  const { prompt } = padOf(id);
  return prompt?.kind === 'undone' ? prompt.events : [];
}

export function pressUndo(id: string): void {
  const event = undoLast(id);
  if (!event) return;
  clearNotice();
  touch(id, { prompt: { kind: 'undone', events: [...undoneEvents(id), event] } });
  giveFeedback('entry', 'Undone');
}

export function pressRedo(id: string): void {
  const events = undoneEvents(id).slice(0, -1);
  const event = redoLast(id);
  touch(id, {
    prompt: event && (events.length > 0 ? { kind: 'undone', events } : { kind: 'logged', eventId: event.id }),
  });
  if (event) giveFeedback('entry', 'Redone');
}

/** Starts, ends or resumes a period, which leaves the last prompt out of date. */
export function changePeriod(id: string, command: Command): void {
  clearNotice();
  touch(id);
  if (runCommand(id, command)) giveFeedback('entry');
}

/** Stops or starts the clock. A card often comes with a stoppage, so its prompt stays. */
export function changeClock(id: string, command: Command): void {
  touch(id, { prompt: padOf(id).prompt });
  if (runCommand(id, command)) giveFeedback('entry');
}
