import { inTurn, record } from './event-commands';
import { careersOf, type FieldPlayer } from './field';
import { spellsOf } from './spells';
import type { Command, MatchDoc, MatchEvent, Moment, SubReason, Team } from './types';

export interface SubPair {
  off: number;
  on: number;
  reason: SubReason;
}

export const REASON_LABELS: Record<SubReason, string> = {
  tactical: 'Tactical',
  injury: 'Injury',
  blood: 'Blood',
  hia: 'HIA cover',
  swapBack: 'Swap back',
};

/** One event a pair, all at the moment when the sheet was opened. */
export function recordSubs(team: Team, pairs: readonly SubPair[], at?: Moment): Command {
  return inTurn(
    pairs.map(({ off, on, reason }) =>
      record({ type: 'sub', team, playerNumber: off, numberOn: on, reason }, at),
    ),
  );
}

function coverIn(lastSub: MatchEvent | undefined, number: number): number | undefined {
  const temporary = lastSub?.reason === 'blood' || lastSub?.reason === 'hia';
  return temporary && lastSub.playerNumber === number ? lastSub.numberOn : undefined;
}

/** Who is standing in for a player who went off for blood or an assessment. */
export function coverFor(doc: MatchDoc, team: Team, number: number): number | undefined {
  return coverIn(careersOf(doc)[team].players.get(number)?.lastSub, number);
}

/** The reason that a pair most likely has, so that cover and its swap back need no extra tap. */
export function likelyReason(players: readonly FieldPlayer[], off: number, on: number): SubReason {
  if (players.find((player) => player.number === off)?.state === 'assessed') return 'hia';
  const returning = players.find((player) => player.number === on);
  return coverIn(returning?.lastSub, on) === off ? 'swapBack' : 'tactical';
}

/** Permanent changes. Cover counts once the assessed player is known to stay off. */
export function subsUsed(doc: MatchDoc, team: Team): number {
  const { players } = careersOf(doc)[team];
  const keptOn = spellsOf(doc)
    .filter(
      ({ event, kind, clearedBy, backBy }) => event.team === team && kind === 'hia' && clearedBy && !backBy,
    )
    .map(({ event }) => players.get(event.playerNumber ?? 0)?.lastSub);
  return doc.events.filter((event) => {
    if (event.type !== 'sub' || event.team !== team) return false;
    return event.reason === 'hia'
      ? keptOn.includes(event)
      : event.reason !== 'blood' && event.reason !== 'swapBack';
  }).length;
}

/** "4 of 8", or "4" where there is no limit. */
export function subsUsedText(doc: MatchDoc, team: Team): string {
  const { subLimit } = doc.match.rules;
  return `${subsUsed(doc, team)}${subLimit > 0 ? ` of ${subLimit}` : ''}`;
}
