import { MAX_NUMBER } from '@/constants/limits';

import { memoByRef } from '../memo';
import { Refusal } from '../refusal';
import {
  TEAMS,
  type Command,
  type MatchDoc,
  type PerTeam,
  type Player,
  type SheetRow,
  type Team,
} from './types';

export function perTeam<T>(make: (team: Team) => T): PerTeam<T> {
  return { home: make('home'), away: make('away') };
}

export function otherTeam(team: Team): Team {
  return team === 'home' ? 'away' : 'home';
}

export const NUMBER_RULE = `Enter a number from 1 to ${MAX_NUMBER}`;

export function isShirtNumber(value: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= MAX_NUMBER;
}

/** A typed shirt number, or undefined if it is not one. */
export function parseShirtNumber(text: string): number | undefined {
  return /^\s*\d+\s*$/.test(text) && isShirtNumber(Number(text)) ? Number(text) : undefined;
}

export function blankSheet(squadSize: number): SheetRow[] {
  return Array.from({ length: squadSize }, (_, index) => ({ number: index + 1 }));
}

export function playersFrom(matchId: string, sheets: PerTeam<readonly SheetRow[]>): Player[] {
  return TEAMS.flatMap((team) =>
    [...sheets[team]]
      .sort((a, b) => a.number - b.number)
      .map(({ number, name, starter }, index, rows) => {
        if (!isShirtNumber(number)) throw new Refusal(NUMBER_RULE);
        if (rows[index - 1]?.number === number)
          throw new Refusal(`Number ${number} is already on this sheet`);
        return {
          id: `${matchId}.${team}${number}`,
          matchId,
          team,
          number,
          name: name?.trim() || undefined,
          starter,
        };
      }),
  );
}

export function setSheets(sheets: PerTeam<readonly SheetRow[]>): Command {
  return (doc) => ({ ...doc, players: playersFrom(doc.match.id, sheets) });
}

const splitSheets = memoByRef((players: readonly Player[]) =>
  perTeam((team) => players.filter((player) => player.team === team)),
);

export function sheetsOf(doc: MatchDoc): PerTeam<readonly Player[]> {
  return splitSheets(doc.players);
}

export function playerName(doc: MatchDoc, team: Team, number: number | undefined): string | undefined {
  return sheetsOf(doc)[team].find((player) => player.number === number)?.name;
}

/** Those marked as starting, then the lowest unmarked numbers until the team is full. */
export function startersOf(sheet: readonly SheetRow[], onField: number): number[] {
  const numbersOf = (mark: boolean | undefined): number[] =>
    sheet
      .filter((row) => row.starter === mark)
      .map((row) => row.number)
      .sort((a, b) => a - b);
  const marked = numbersOf(true);
  return [...marked, ...numbersOf(undefined).slice(0, Math.max(0, onField - marked.length))].sort(
    (a, b) => a - b,
  );
}
