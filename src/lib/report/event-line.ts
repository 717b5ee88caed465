import { minuteText } from '../match/periods';
import { playerName } from '../match/sheets';
import type { MatchDoc, MatchEvent, SharedEvent, Team } from '../match/types';
import { eventLabel, playerText, teamName } from '../match/wording';

export type Told = SharedEvent & Pick<MatchEvent, 'numberOn' | 'reason'>;

/** Readers know names, not numbers. */
function readerName(doc: MatchDoc, team: Team, number: number): string {
  return playerName(doc, team, number) ?? playerText(doc, team, number);
}

/** "Al Wu", "Tom Hale on for Sam Jones", or nothing. */
export function whoOf(doc: MatchDoc, { team, playerNumber, numberOn }: Told): string {
  return [numberOn, playerNumber]
    .flatMap((number) => (team && number !== undefined ? readerName(doc, team, number) : []))
    .join(' on for ');
}

/** "58′ Try, Al Wu (Harbour RFC)". */
export function eventLine(doc: MatchDoc, event: Told, label = eventLabel(event)): string {
  const what = [label, whoOf(doc, event)].filter(Boolean).join(', ');
  return event.team ? `${minuteText(doc.match, event)} ${what} (${teamName(doc.match, event.team)})` : what;
}
