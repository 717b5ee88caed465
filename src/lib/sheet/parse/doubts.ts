import { MAX_NUMBER, MAX_PLAYER_NAME } from '@/constants/limits';

import { isShirtNumber } from '../../match/sheets';
import { lengthError } from '../../setup/inputs';
import type { Entry } from './grid';
import { isMostly } from './names';
import { ADDRESS, CAPTAINCY, MONTH, MONTH_OR_SURNAME, NOBODY, POSITION, UNCONFIRMED } from './words';

export interface ScanRow {
  number: number;
  name: string;
  selected: boolean;
  /** Why it comes unticked. */
  doubt?: string;
}

export type Named = Entry & { number: number; name: string };

const MOST_WORDS = 6;
const NOT_IN_NAMES = /[^\p{L}\p{M} '‘’"“”.\u200C-]/u;

const readsAsChat = ({ words, name }: Named): boolean =>
  (words === words.toLowerCase() && words !== words.toUpperCase()) || / \p{Ll}+$/u.test(name);

/** "Al Wu / Joe Park" or "Al or Joe", but not "Al Wu / Prop" or "Al Wu (Leeds/York)". */
function offersTwo({ words }: Entry): boolean {
  const other = /^(?:[\p{L}'’. ]|\b-\b){2,60}?(?:\/ ?| or )(\p{L}[\p{L}'’ -]+)/u.exec(words)?.[1]?.trim();
  return other !== undefined && !POSITION.test(other) && !CAPTAINCY.test(other);
}

function neighboursOf(entry: Named, all: readonly Named[]): Named[] {
  return all.filter((other) => other !== entry && Math.abs(other.row - entry.row) <= 1);
}

const followsOn = (entry: Named, all: readonly Named[]): boolean =>
  neighboursOf(entry, all).some(({ number }) => Math.abs(number - entry.number) === 1);

/** "11 May" is a date, unless it is the only 11 and sits next to 10 or 12. */
function isDate(entry: Named, all: readonly Named[]): boolean {
  const [word = ''] = entry.words.split(',');
  if (!MONTH.test(word)) return false;
  const rivalled = all.some((other) => other !== entry && other.number === entry.number);
  return !MONTH_OR_SURNAME.test(word) || rivalled || !followsOn(entry, all);
}

function doubtAbout(entry: Named, all: readonly Named[]): string | undefined {
  const { number, name, words } = entry;
  if (number === 0) return 'Has no number';
  if (!isShirtNumber(number)) return `Numbers run from 1 to ${MAX_NUMBER}`;
  if (lengthError(name, MAX_PLAYER_NAME)) return `Longer than ${MAX_PLAYER_NAME} characters`;
  // The second is UTF-8 that has been through a program which took it for Latin-1.
  if (/\uFFFD|Ã[\u00A1-\u00BF]/.test(words)) return 'Hard to read: check the spelling';
  if (words.includes('?')) return 'Listed with a question mark';
  if (NOBODY.test(name)) return 'No player named yet';
  if (UNCONFIRMED.test(words)) return 'Listed as not certain to play';
  if (offersTwo(entry) && !isMostly(all, offersTwo)) return 'Two players are listed for this number';
  const aside =
    !followsOn(entry, all) && (ADDRESS.test(words) || (readsAsChat(entry) && !isMostly(all, readsAsChat)));
  const unlikely = aside || name.length < 2 || name.split(' ').length > MOST_WORDS || NOT_IN_NAMES.test(name);
  return unlikely ? 'Does not look like a name' : entry.doubt;
}

/** One team's entries as rows in number order, ticked unless there is a reason to doubt them. */
export function rowsOf(entries: readonly Named[]): ScanRow[] {
  const players = entries
    .filter((entry) => !isDate(entry, entries))
    .map((entry, _, all) => ({ ...entry, doubt: doubtAbout(entry, all) }));
  return players
    .map((player): ScanRow => {
      const { number, name } = player;
      // Of two with one number, the first keeps it, unless it stands apart from the list.
      const rivals = players.filter((other) => other.number === number && !other.doubt);
      const wearer = rivals.find((rival) => neighboursOf(rival, players).length > 0) ?? rivals[0];
      const doubt =
        player.doubt ?? (player === wearer ? undefined : `Duplicate: number ${number} is listed twice`);
      return doubt ? { number, name, selected: false, doubt } : { number, name, selected: true };
    })
    .sort((a, b) => a.number - b.number);
}
