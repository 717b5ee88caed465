import { MINUTE } from '../time';
import { playedSoFarMs } from './clock';
import { careersOf, fieldAt, type Career, type FieldPlayer } from './field';
import { playerName } from './sheets';
import { EMPTY_TALLY, tallyOf, type Tally } from './tally';
import type { MatchDoc, MatchEvent, Team } from './types';

export interface PlayerStats extends FieldPlayer, Tally {
  name?: string;
  /** Match-clock time on the field, to the nearest minute. */
  minutes: number;
  /** Started, came on or scored. */
  appeared: boolean;
}

function timeOnField({ places, absences }: Career, played: number): number {
  const gaps = [...absences].sort((a, b) => a.from - b.from);
  let total = 0;
  for (const place of places) {
    const end = Math.min(place.to, played);
    let at = place.from;
    for (const gap of gaps) {
      total += Math.max(0, Math.min(gap.from, end) - at);
      at = Math.max(at, gap.from, gap.to);
    }
    total += Math.max(0, end - at);
  }
  return total;
}

/** A line for every player of one team, in number order. */
export function playerStats(doc: MatchDoc, team: Team, now: number): PlayerStats[] {
  const played = playedSoFarMs(doc, now);
  return fieldAt(doc, team, now).players.map((player) => {
    const career = careersOf(doc)[team].players.get(player.number) as Career;
    const tally = tallyOf(doc)[team].players.get(player.number) ?? EMPTY_TALLY;
    return {
      ...player,
      ...tally,
      name: playerName(doc, team, player.number),
      minutes: Math.round(timeOnField(career, played) / MINUTE),
      appeared: career.places.length > 0 || tally.points > 0,
    };
  });
}

/** Everything that names one player, in log order. */
export function playerEvents(doc: MatchDoc, team: Team, number: number): MatchEvent[] {
  return doc.events.filter(
    (event) => event.team === team && (event.playerNumber === number || event.numberOn === number),
  );
}
