import { compareCopies, copyId } from '../match/copies';
import type { Match } from '../match/types';
import { nameKey } from '../names';
import { sameRules, type RuleSet } from '../setup/rule-sets';

/**
 * What a restore does with a match from a file. `ahead` takes the place of the copy that it grew from, and
 * `diverged` is added beside the copy here. `same` and `behind` change nothing.
 */
export const FATES = ['new', 'ahead', 'diverged', 'behind', 'same'] as const;
export type Fate = (typeof FATES)[number];

export interface Placing {
  fate: Fate;
  /** The id to store it under, if it is to be stored. */
  id?: string;
}

/** `copies` are the readable copies of the match on this device, and `taken` the ids of all its copies. */
export function placeMatch(match: Match, copies: readonly Match[], taken: ReadonlySet<string>): Placing {
  const found = (fate: Fate): Match | undefined => copies.find((copy) => compareCopies(match, copy) === fate);
  if (found('same')) return { fate: 'same' };
  if (found('behind')) return { fate: 'behind' };
  const earlier = found('ahead');
  if (earlier) return { fate: 'ahead', id: earlier.id };
  return { fate: copies.length > 0 ? 'diverged' : 'new', id: copyId(match.id, taken) };
}

/** The rule sets that are not here yet. One whose name is in use for other rules gets a number after it. */
export function newRuleSets(incoming: readonly RuleSet[], here: readonly RuleSet[]): RuleSet[] {
  const byName = new Map(here.map((set) => [nameKey(set.name), set]));
  return incoming.flatMap((set) => {
    for (let copy = 1; ; copy++) {
      const name = copy === 1 ? set.name : `${set.name} ${copy}`;
      const holder = byName.get(nameKey(name));
      if (holder?.format === set.format && sameRules(holder.rules, set.rules)) return [];
      if (holder) continue;
      byName.set(nameKey(name), set);
      return { ...set, name };
    }
  });
}
