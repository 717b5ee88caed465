import { DIFFER_RULE } from './event-commands';
import type { FieldPlayer } from './field';
import { NUMBER_RULE, parseShirtNumber } from './sheets';
import { likelyReason, type SubPair } from './substitutions';
import type { SubReason } from './types';

export type Side = 'off' | 'on';

/** The substitution sheet: the pair in its two fields, and the pairs made before it. */
export interface SubDraft extends Record<Side, string> {
  /** Absent until the scorer picks one. */
  reason?: SubReason;
  earlier: SubPair[];
}

export function draftFrom(earlier: SubPair[]): SubDraft {
  return { off: '', on: '', reason: undefined, earlier };
}

export function currentPair(draft: SubDraft, players: readonly FieldPlayer[]): SubPair | undefined {
  const off = parseShirtNumber(draft.off);
  const on = parseShirtNumber(draft.on);
  if (off === undefined || on === undefined || off === on) return undefined;
  return { off, on, reason: draft.reason ?? likelyReason(players, off, on) };
}

export function pairsOf(draft: SubDraft, players: readonly FieldPlayer[]): SubPair[] {
  const pair = currentPair(draft, players);
  return pair ? [...draft.earlier, pair] : draft.earlier;
}

/** A tap on a number: it fills the pair in hand, starts the next pair, or takes back its own choice. */
export function tapNumber(
  draft: SubDraft,
  side: Side,
  number: number,
  players: readonly FieldPlayer[],
): SubDraft {
  if (parseShirtNumber(draft[side]) === number) return { ...draft, [side]: '' };
  const base = currentPair(draft, players) ? draftFrom(pairsOf(draft, players)) : draft;
  return { ...base, [side]: String(number), earlier: base.earlier.filter((pair) => pair[side] !== number) };
}

export function withoutPair(draft: SubDraft, index: number): SubDraft {
  if (index === draft.earlier.length) return draftFrom(draft.earlier);
  return { ...draft, earlier: draft.earlier.filter((_, at) => at !== index) };
}

export function sideError(draft: SubDraft, side: Side): string | undefined {
  const untouched = !draft.off.trim() && !draft.on.trim();
  if (untouched && draft.earlier.length > 0) return undefined;
  const number = parseShirtNumber(draft[side]);
  if (number === undefined) return NUMBER_RULE;
  return side === 'on' && number === parseShirtNumber(draft.off) ? DIFFER_RULE : undefined;
}
