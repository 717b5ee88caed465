import { FORMATS } from '@/constants/formats';

import { otherTeam } from '../match/sheets';
import { teamName } from '../match/wording';
import { csvFile, type Columns } from '../report/csv';
import { fileName, type TextFile } from '../report/file-name';
import { sortableDate } from '../report/occasion';
import { outcomeOf, type Fixture } from './fixtures';
import { rankedBy, TOTALS, type SeasonPlayer } from './players';

const PLAYER_COLUMNS: Columns<SeasonPlayer> = {
  Player: ({ name }) => name,
  'Last number': ({ number }) => number,
  ...Object.fromEntries(TOTALS.map((total) => [total, (player: SeasonPlayer) => player[total]])),
};

const RESULT_COLUMNS: Columns<Fixture> = {
  Date: ({ row }) => sortableDate(row.createdAt),
  Opponent: ({ row, side }) => teamName(row, otherTeam(side)),
  'Home or away': ({ side }) => (side === 'home' ? 'Home' : 'Away'),
  Venue: ({ row }) => row.venue,
  Format: ({ row }) => FORMATS[row.format].label,
  Result: outcomeOf,
  For: ({ row, side }) => row.score[side],
  Against: ({ row, side }) => row.score[otherTeam(side)],
};

export function seasonPlayersCsv(club: string, players: readonly SeasonPlayer[]): TextFile {
  return csvFile(fileName(club, 'season players.csv'), PLAYER_COLUMNS, rankedBy(players, 'Points'));
}

export function seasonResultsCsv(club: string, fixtures: readonly Fixture[]): TextFile {
  return csvFile(fileName(club, 'season results.csv'), RESULT_COLUMNS, [...fixtures].reverse());
}
