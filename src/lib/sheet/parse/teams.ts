import type { Entry, Grid } from './grid';
import { FIXTURE, SECTION } from './words';

export interface TeamEntries<E> {
  /** The words above it or before it that may be its name, nearest first. */
  headings: string[];
  entries: E[];
}

/** How many lines above a list its heading is looked for. */
const HEADING_REACH = 4;

const teamLabel = ({ label }: Entry): string | undefined =>
  label && !SECTION.test(label) ? label : undefined;

function headingsOf(first: Entry, floor: number, rest: Grid): string[] {
  const headings = [first.label ?? ''];
  const column = Math.floor(first.column);
  for (let row = first.row - 1; row > Math.max(floor, first.row - 1 - HEADING_REACH); row--)
    headings.push(rest[row]?.[column] || (rest[row]?.[column + 1] ?? ''));
  return headings
    .map((heading) => heading.slice(0, 80).replace(/:$/, ''))
    .filter((heading) => /\p{L}/u.test(heading) && !SECTION.test(heading) && !FIXTURE.test(heading));
}

/** Cuts the entries where a column ends, a heading comes between, or the numbers start again. */
function runsOf<E extends Entry>(entries: readonly E[], rest: Grid): TeamEntries<E>[] {
  const runs: TeamEntries<E>[] = [];
  entries.forEach((entry, at) => {
    const run = runs.at(-1);
    const before = entries[at - 1];
    const below = before?.column === entry.column;
    const headings = headingsOf(entry, below ? before.row : -1, rest);
    const isRepeat = (other?: E): boolean => !!run?.entries.some(({ number }) => number === other?.number);
    const headed = entry.label ? entry.label !== before?.label : headings.length > 0;
    const again = isRepeat(entry) && isRepeat(entries[at + 1]) && entry.number !== entries[at + 1]?.number;
    if (run && below && !headed && !again) run.entries.push(entry);
    else runs.push({ headings, entries: [entry] });
  });
  return runs;
}

/** Entries, given column by column, as teams. A run joins the nearest team that lacks its numbers, as a bench does. */
export function teamsOf<E extends Entry>(entries: readonly E[], rest: Grid): TeamEntries<E>[] {
  const teams: TeamEntries<E>[] = [];
  for (const run of runsOf(entries, rest)) {
    const first = run.entries[0]!;
    const fits = (team: TeamEntries<E>): boolean => {
      const [ours, theirs] = [teamLabel(first), teamLabel(team.entries[0]!)];
      if (ours && theirs) return ours === theirs;
      const shared = run.entries.filter(({ number }) =>
        team.entries.some((entry) => entry.number === number),
      );
      return shared.length < Math.max(2, Math.min(run.entries.length, team.entries.length) / 2);
    };
    const distance = (team: TeamEntries<E>): number =>
      Math.min(
        ...team.entries.map(({ row, column }) => Math.abs(row - first.row) + 100 * (first.column - column)),
      );
    const [nearest] = teams.filter(fits).sort((a, b) => distance(a) - distance(b));
    // A match has two teams. A third's rows show under the second, as duplicates.
    const team = nearest ?? teams[1];
    if (team) team.entries.push(...run.entries);
    else teams.push(run);
  }
  return teams;
}
