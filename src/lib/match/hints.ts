import { FORMATS } from '@/constants/formats';

import { withoutEvents } from './document';
import type { TeamEvent } from './event-types';
import { fieldAt, type FieldPlayer, type PlayerState } from './field';
import type { SubPair } from './substitutions';
import { countOf, EMPTY_TALLY, tallyOf } from './tally';
import type { MatchDoc } from './types';
import { STATE_LABELS } from './wording';

// The app records and does not referee: these are said quietly, and nothing is refused because of them.

function listedAs(number: number, state: PlayerState = 'bench'): string {
  return `${number} is listed as ${STATE_LABELS[state].toLowerCase()}`;
}

/** A doubt about the player whom an event names. */
export function entryHint(doc: MatchDoc, event: TeamEvent, now: number): string | undefined {
  const { team, playerNumber, type } = event;
  if (playerNumber === undefined || type === 'sub' || event.endsEventId) return undefined;
  const takesOff = type === 'yellow' || type === 'red' || type === 'hia';
  const before = takesOff ? withoutEvents(doc, (other) => other === event) : doc;
  const state = fieldAt(before, team, now).players.find((player) => player.number === playerNumber)?.state;
  return state === 'on' || (state === 'binned' && type === 'red') ? undefined : listedAs(playerNumber, state);
}

/** A doubt about one of a batch of substitutions, given those before it. */
export function subHint(
  players: readonly FieldPlayer[],
  pairs: readonly SubPair[],
  index: number,
): string | undefined {
  const { off, on } = pairs[index] as SubPair;
  const before = pairs.slice(0, index);
  const leaving = players.find((player) => player.number === off);
  const joining = players.find((player) => player.number === on);
  if (!leaving?.inTeam && !before.some((pair) => pair.on === off)) return listedAs(off, leaving?.state);
  const unavailable = joining?.inTeam || joining?.state === 'sentOff';
  return unavailable && !before.some((pair) => pair.off === on) ? listedAs(on, joining.state) : undefined;
}

/** Whether to offer "Make it red". */
export function isSecondYellow(doc: MatchDoc, { type, team, playerNumber }: TeamEvent): boolean {
  if (type !== 'yellow' || playerNumber === undefined || !FORMATS[doc.match.format].secondYellowIsRed)
    return false;
  const tally = tallyOf(doc)[team].players.get(playerNumber) ?? EMPTY_TALLY;
  return countOf(tally, 'yellow') > 1 && countOf(tally, 'red') === 0;
}
