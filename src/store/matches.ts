import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';

import { now } from '@/device/time';
import { type MatchRow, newestFirst, rowOf } from '@/lib/history/row';
import { absorbClockJump } from '@/lib/match/clock-commands';
import { createMatch } from '@/lib/match/create';
import type { Command, MatchDoc, MatchSetup, PerTeam, SheetRow } from '@/lib/match/types';
import { Refusal } from '@/lib/refusal';
import { isoOf } from '@/lib/time';

import { type Archive, eraseMatch, readArchive, readMatch, saveMatch } from './match-archive';
import { showNotice } from './notices';
import { writeStatus } from './write-queue';

const ID_LENGTH = 12;

interface MatchesState {
  ready: boolean;
  /** Newest first, and always in step with `docs`. */
  rows: readonly MatchRow[];
  /** The matches in progress, and the finished ones opened since launch. */
  docs: Record<string, MatchDoc>;
  /** Ids of the documents that could not be read. They are never overwritten or deleted. */
  unreadable: readonly string[];
  saveFailed: boolean;
}

export const useMatches = create<MatchesState>(() => ({
  ready: false,
  rows: [],
  docs: {},
  unreadable: [],
  saveFailed: false,
}));

writeStatus.subscribe(({ failed }) => useMatches.setState({ saveFailed: failed }));

export async function loadMatches(): Promise<void> {
  try {
    const archive = await readArchive();
    adopt(archive);
    for (const doc of archive.inProgress) runCommand(doc.match.id, holdClockForward);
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
  useMatches.setState((state) => {
    const docs = { ...Object.fromEntries(inProgress.map((doc) => [doc.match.id, doc])), ...state.docs };
    const rows = [...finished.filter((row) => !docs[row.id]), ...Object.values(docs).map(rowOf)];
    return { docs, rows: rows.sort(newestFirst), unreadable: unreadable.filter((id) => !docs[id]) };
  });
}

/** If the device's clock was put back while the app was closed, the match goes on from its last save. */
const holdClockForward: Command = (doc, at) => {
  const sinceSaveMs = at - Date.parse(doc.match.updatedAt);
  return sinceSaveMs < 0 ? absorbClockJump(sinceSaveMs)(doc, at) : doc;
};

function hold(doc: MatchDoc): void {
  const row = rowOf(doc);
  useMatches.setState(({ docs, rows }) => ({
    docs: { ...docs, [row.id]: doc },
    rows: withRow(rows, row),
  }));
}

function withRow(rows: readonly MatchRow[], row: MatchRow): MatchRow[] {
  const index = rows.findIndex(({ id }) => id === row.id);
  if (index < 0) return [row, ...rows].sort(newestFirst);
  const next = rows.slice();
  next[index] = row;
  return next;
}

/** The match as it is now, if it is in memory. */
export function loadedMatch(id: string): MatchDoc | undefined {
  return useMatches.getState().docs[id];
}

/** Brings a match into `docs`. Undefined if there is no such match or it cannot be read. */
export async function openMatch(id: string): Promise<MatchDoc | undefined> {
  const doc = loadedMatch(id) ?? (await readMatch(id));
  const { docs, rows, unreadable } = useMatches.getState();
  const exists = unreadable.includes(id) || rows.some((row) => row.id === id);
  // It may have been opened and changed, or deleted, during the read.
  if (docs[id] || !exists) return docs[id];

  const others = unreadable.filter((other) => other !== id);
  useMatches.setState({ unreadable: doc ? others : [...others, id] });
  if (doc) hold(doc);
  return doc;
}

export function addMatch(setup: MatchSetup, sheets: PerTeam<readonly SheetRow[]>): string {
  const doc = createMatch(nanoid(ID_LENGTH), setup, sheets, now());
  saveMatch(doc);
  hold(doc);
  return doc.match.id;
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

  const doc = { ...after, match: { ...after.match, updatedAt: isoOf(at) } };
  saveMatch(doc);
  hold(doc);
  return doc;
}

export function deleteMatch(id: string): void {
  const { docs, rows, unreadable } = useMatches.getState();
  if (unreadable.includes(id)) {
    showNotice({ text: 'This match could not be read, so it is kept as it is' });
    return;
  }
  const { [id]: _deleted, ...kept } = docs;
  eraseMatch(id);
  useMatches.setState({ docs: kept, rows: rows.filter((row) => row.id !== id) });
}
