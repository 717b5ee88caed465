import { isoOf } from '../time';
import { blankSheet, perTeam, playersFrom } from './sheets';
import type { MatchDoc, MatchSetup, PerTeam, SheetRow } from './types';

/** A match waiting for kick-off. A team with an empty sheet gets its format's numbers. */
export function createMatch(
  id: string,
  setup: MatchSetup,
  sheets: PerTeam<readonly SheetRow[]>,
  now: number,
): MatchDoc {
  const filled = perTeam((team) =>
    sheets[team].length > 0 ? sheets[team] : blankSheet(setup.rules.squadSize),
  );
  return {
    match: {
      id,
      ...setup,
      status: 'setup',
      abandoned: false,
      period: 'h1',
      periodElapsedMs: 0,
      clockRunning: false,
      nextSeq: 1,
      createdAt: isoOf(now),
      updatedAt: isoOf(now),
    },
    players: playersFrom(id, filled),
    events: [],
  };
}
