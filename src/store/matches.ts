import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';

import { now } from '@/device/time';
import { type MatchRow, newestFirst, rowOf } from '@/lib/history/row';
import { absorbClockJump } from '@/lib/match/clock-commands';
import { withEdit } from '@/lib/match/copies';
import { createMatch } from '@/lib/match/create';
import type { Command, MatchDoc, MatchSetup, PerTeam, SheetRow } from '@/lib/match/types';
import { Refusal } from '@/lib/refusal';

import { type Archive, eraseMatch, fileMatch, readArchive, saveMatch, tidyIndex } from './match-archive';
import { readRecords, type Reading, type Unreadable } from './match-records';
import { showNotice } from './notices';
import { writeStatus } from './write-queue';

const ID_LENGTH = 12;
const SITTING_LENGTH = 6;

interface MatchesState {
  /** Whether the stored matches have been listed. A launch straight into a match does that afterwards. */
  ready: boolean;
  /** Newest first, and always in step with `docs`. */
  rows: readonly MatchRow[];
  /** The matches in progress, and the finished ones opened since launch. */
  docs: Record<string, MatchDoc>;
  /** These are never overwritten or deleted. */
  unreadable: readonly Unreadable[];
  /** Ids deleted since launch, whose records a read may still find. */
  deleted: readonly string[];
  saveFailed: boolean;
}

export const useMatches = create<MatchesState>(() => ({
  ready: false,
  rows: [],
  docs: {},
  unreadable: [],
  deleted: [],
  saveFailed: false,
}));

writeStatus.subscribe(({ failed }) => useMatches.setState({ saveFailed: failed }));

/** The sitting that made each document. One that was read or restored has none, and so starts its own. */
const sittings = new WeakMap<MatchDoc, string>();

export async function loadMatches(): Promise<void> {
  try {
    adopt(await readArchive());
  } catch {
    showNotice({
      text: 'Could not read your matches',
      action: { label: 'Try again', run: () => void loadMatches() },
    });
  }
  useMatches.setState({ ready: true });
}

/** What is already in memory is at least as new as storage, so it stands. */
function adopt({ finished, inProgress, unreadable }: Archive): void {
  const state = useMatches.getState();
  const known = new Set([...state.rows, ...state.unreadable].map(({ id }) => id));
  const isNew = ({ id }: { id: string }): boolean => !known.has(id);
  useMatches.setState({
    rows: [...state.rows, ...finished.filter(isNew)].sort(newestFirst),
    unreadable: [...state.unreadable, ...unreadable.filter(isNew)],
  });
  for (const doc of inProgress) if (isNew(doc.match)) takeUp(doc);
}

/** If this device's clock is behind the one that last saved the match, it goes on from that save. */
const holdClockForward: Command = (doc, at) => {
  const sinceSaveMs = at - Date.parse(doc.match.updatedAt);
  return sinceSaveMs < 0 && doc.match.status !== 'finished' ? absorbClockJump(sinceSaveMs)(doc, at) : doc;
};

export function followClockJump(jumpMs: number): void {
  for (const { match } of Object.values(useMatches.getState().docs))
    if (match.status !== 'finished') runCommand(match.id, absorbClockJump(jumpMs));
}

function takeUp(doc: MatchDoc): void {
  hold(doc);
  runCommand(doc.match.id, holdClockForward);
}

function hold(doc: MatchDoc): void {
  const row = rowOf(doc);
  useMatches.setState(({ docs, rows }) => ({ docs: { ...docs, [row.id]: doc }, rows: withRow(rows, row) }));
}

function withRow(rows: readonly MatchRow[], row: MatchRow): MatchRow[] {
  const index = rows.findIndex(({ id }) => id === row.id);
  if (index < 0) return [row, ...rows].sort(newestFirst);
  const next = rows.slice();
  next[index] = row;
  return next;
}

function without<T extends { id: string }>(list: readonly T[], id: string): T[] {
  return list.filter((item) => item.id !== id);
}

/** The match as it is now, if it is in memory. */
export function loadedMatch(id: string): MatchDoc | undefined {
  return useMatches.getState().docs[id];
}

/** The match as it is now, without keeping it in memory. One that turns out unreadable is named on Home. */
export async function inspectMatch(id: string): Promise<Reading> {
  const reading = loadedMatch(id) ? {} : await readRecords(id);
  const { docs, rows, unreadable, deleted } = useMatches.getState();
  // It may have been opened and changed, or deleted, during the read.
  if (docs[id] || deleted.includes(id)) return { doc: docs[id] };
  if (reading.unreadable) {
    const named = { ...reading.unreadable, ...rows.find((row) => row.id === id) };
    useMatches.setState({ rows: without(rows, id), unreadable: [...without(unreadable, id), named] });
    void tidyIndex([id]);
  }
  return reading;
}

/** Brings a match into `docs`. Undefined if there is no such match or it cannot be read. */
export async function openMatch(id: string): Promise<MatchDoc | undefined> {
  const { doc } = await inspectMatch(id);
  const { docs, unreadable, deleted } = useMatches.getState();
  if (doc && !docs[id] && !deleted.includes(id)) {
    useMatches.setState({ unreadable: without(unreadable, id) });
    takeUp(doc);
  }
  return loadedMatch(id);
}

export function addMatch(setup: MatchSetup, sheets: PerTeam<readonly SheetRow[]>): string {
  const doc = createMatch(nanoid(ID_LENGTH), setup, sheets, now());
  saveMatch(doc);
  hold(doc);
  return doc.match.id;
}

/** Stores a match from a file, in place of the one with its id. A finished one is not kept in memory. */
export async function receiveMatch(doc: MatchDoc): Promise<void> {
  const { id, status } = doc.match;
  if (status === 'finished' && !loadedMatch(id)) await fileMatch(doc);
  useMatches.setState(({ rows, deleted }) => ({
    rows: withRow(rows, rowOf(doc)),
    deleted: deleted.filter((other) => other !== id),
  }));
  if (status === 'finished' && !loadedMatch(id)) return;
  saveMatch(doc);
  takeUp(doc);
}

/** Changes a loaded match and saves it. Undefined if nothing changed or the command was refused. */
export function runCommand(id: string, command: Command): MatchDoc | undefined {
  const before = loadedMatch(id);
  if (!before) return undefined;
  const at = now();
  let after: MatchDoc;
  try {
    after = command(before, at);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showNotice({ text: error.message });
    return undefined;
  }
  if (after === before) return undefined;

  const sitting = sittings.get(before) ?? nanoid(SITTING_LENGTH);
  const doc = withEdit(after, sitting, at);
  sittings.set(doc, sitting);
  saveMatch(doc);
  hold(doc);
  return doc;
}

export function deleteMatch(id: string): void {
  const { docs, rows, deleted } = useMatches.getState();
  // A match that could not be read has no row.
  if (!rows.some((row) => row.id === id)) return;
  const { [id]: _deleted, ...kept } = docs;
  eraseMatch(id);
  useMatches.setState({ docs: kept, rows: without(rows, id), deleted: [...deleted, id] });
}
