import { numberIn, type Entry, type Grid } from './grid';
import { isCapitals, isMostly, MOST_WORDS_LENGTH } from './names';
import { columnTitle, INITIALS, NO_NAME, OFFICIAL, POSITION, type ColumnTitle } from './words';

interface Column {
  index: number;
  title?: ColumnTitle;
  /** Headed, and not as a number or a name: Age, Club, Position. */
  other: boolean;
  /** Those that are filled, in the rows that have a number. */
  cells: string[];
}

/** One list within a table. A bench or a second team beside it is another. */
interface Block {
  number: Column;
  names: Column[];
}

const isNumber = (cell: string): boolean => numberIn(cell) !== undefined;
/** A number, a smudge, a blank or a spreadsheet's "#N/A". */
const standsForNumber = (cell: string): boolean => isNumber(cell) || /^(?:.{0,3}|#\S+)$/.test(cell);
const isWords = (cell: string): boolean =>
  /^['‘’"]?\p{L}[^\d(]+(?:\(|$)/u.test(cell.slice(0, MOST_WORDS_LENGTH));
const isVaried = ({ cells }: Column): boolean => new Set(cells).size > Math.min(2, cells.length / 5);
const holdsNumbers = (column: Column): boolean => isMostly(column.cells, isNumber);
const holdsNames = (column: Column): boolean =>
  isMostly(column.cells, isWords) && !isMostly(column.cells, (cell) => POSITION.test(cell));
const canBeSurname = (cell: string): boolean =>
  isWords(cell) && (!POSITION.test(cell) || /^(?:lock|hooker|back)$/i.test(cell));
const holdsSingleWords = ({ cells }: Column): boolean => isMostly(cells, (cell) => !cell.includes(' '));

function isHeader(row: readonly string[]): boolean {
  return (
    !row.some(isNumber) &&
    row.filter(Boolean).length > 1 &&
    row.some((cell) => !['team', 'side', undefined].includes(columnTitle(cell)))
  );
}

function columnsOf(grid: Grid): Column[] {
  const header = grid.find(isHeader) ?? [];
  const columns: Column[] = [];
  for (const row of grid.filter((cells) => cells.some(isNumber)))
    row.forEach((cell, index) => {
      if (!columns[index]) {
        const title = columnTitle(header[index] ?? '');
        columns[index] = { index, title, other: !title && !!header[index], cells: [] };
      }
      if (cell) columns[index].cells.push(cell);
    });
  return columns.filter(({ cells }) => cells.length > 0);
}

function namesAmong(columns: readonly Column[]): Column[] {
  const titled = (title: ColumnTitle): Column[] =>
    columns.filter((column) => column.title === title).slice(0, 1);
  const [given, family, full] = [titled('first'), titled('last'), titled('name')];
  if (given.length > 0 && family.length > 0) return [...given, ...family];
  if (full[0]) return holdsSingleWords(full[0]) ? [...given, ...full, ...family] : full;
  const likely = columns.filter((column) => column.title !== 'team' && holdsNames(column));
  // A club's name may repeat down the side. So may a given name, which the next column completes.
  const whole = likely.find((column) => isVaried(column) && !holdsSingleWords(column));
  const [first, next] = whole && !isVaried(likely[0]!) ? [whole] : likely;
  const second =
    next ??
    columns.find(
      ({ index, other, cells }) => index - 1 === first?.index && !other && cells.every(canBeSurname),
    );
  if (!first) return [];
  const halves = second && holdsSingleWords(first) && second.cells.length > first.cells.length / 2;
  if (!halves) return [first];
  return isMostly(first.cells, (cell) => isCapitals(cell) && !INITIALS.test(cell)) &&
    !isMostly(second.cells, isCapitals)
    ? [second, first]
    : [first, second];
}

/** A spreadsheet's own row count, as against shirt numbers: 0 or 1, and up by one all the way. */
const isRowCount = ({ cells }: Column): boolean =>
  Number(cells[0]) <= 1 && cells.every((cell, index) => Number(cell) === Number(cells[0]) + index);

const runsInOrder = ({ cells }: Column): boolean =>
  cells.length < 3 ||
  cells.filter(
    (cell, index) => Math.abs((numberIn(cell) ?? 0) - (numberIn(cells[index + 1] ?? '') ?? NaN)) === 1,
  ).length >=
    (cells.length - 1) / 2;

function blocksOf(columns: readonly Column[]): Block[] {
  const numeric = columns.filter(holdsNumbers);
  const titled = numeric.filter(({ title }) => title === 'number');
  const numbers =
    titled.length > 0
      ? titled
      : numeric
          .filter((column, at) => !(isRowCount(column) && numeric[at + 1]?.index === column.index + 1))
          .filter((column, at) => at === 0 || runsInOrder(column));
  const sides = columns.filter((column) => column.title === 'side' && holdsNames(column) && isVaried(column));
  if (
    numbers.length === 1 &&
    sides.length === 2 &&
    !columns.some(({ title }) => title === 'name' || title === 'last')
  )
    return sides.map((side) => ({ number: numbers[0]!, names: [side] }));
  const between = (from = -1, to = Infinity): Column[] =>
    columns.filter(({ index }) => index > from && index < to);
  const after = numbers.map((number, at) => ({
    number,
    names: namesAmong(between(number.index, numbers[at + 1]?.index)),
  }));
  const before = numbers.map((number, at) => ({
    number,
    names: namesAmong(between(numbers[at - 1]?.index, number.index)),
  }));
  const isFull = ({ number, names }: Block): boolean =>
    (names[0]?.cells.length ?? 0) > number.cells.length / 2;
  const isTitled = (blocks: Block[]): boolean => blocks.every(({ names }) => names[0]?.title);
  if (isTitled(after) !== isTitled(before)) return isTitled(after) ? after : before;
  // A match programme prints one column of numbers between the two teams.
  const both = [...before, ...after];
  if (
    numbers.length === 1 &&
    both.every(
      (block) =>
        isFull(block) &&
        block.names.every(
          (names) =>
            new Set(names.cells).size > Math.max(4, 0.9 * names.cells.length) && !holdsSingleWords(names),
        ),
    )
  )
    return both;
  return (before.filter(isFull).length > after.filter(isFull).length ? before : after).filter(
    ({ names }) => names[0],
  );
}

/** The entries in columns of numbers and names, and the grid with their cells, and those beside them, emptied. */
export function readTable(grid: Grid): { entries: Entry[]; rest: Grid; headerRow?: number } {
  const columns = columnsOf(grid);
  const blocks = blocksOf(columns);
  const team = columns.find(({ title }) => title === 'team');
  const entries: Entry[] = [];
  const rest = grid.map((cells, row) => {
    if (blocks.length > 0 && isHeader(cells))
      return cells.map((cell) => ((columnTitle(cell) ?? 'side') === 'side' ? cell : ''));
    if (blocks.length === 1 && cells.some((cell) => OFFICIAL.test(cell))) return [];
    const found = blocks.flatMap(({ number, names }): Entry[] => {
      const words = names
        .map(({ index }) => cells[index] ?? '')
        .join(' ')
        .trim();
      const shirt = cells[number.index] ?? '';
      if (!/^[^\d\p{L}]{0,3}\p{L}/u.test(words) || !standsForNumber(shirt)) return [];
      if (NO_NAME.test(words)) return [];
      const own = blocks[0]?.number === blocks[1]?.number ? names : [number, ...names];
      const column = Math.min(...own.map(({ index }) => index));
      return [{ number: numberIn(shirt), words, row, column, label: team && cells[team.index] }];
    });
    entries.push(...found);
    if (found.every(({ number }) => number === undefined)) return cells;
    // A photo may run a number into its name in one list and not in the one beside it.
    return cells.map((cell) =>
      /^\d\d?\.? \p{Lu}\S* \p{L}/u.test(cell) && !columns.some(({ other }) => other) ? cell : '',
    );
  });
  const headerRow = grid.findIndex(isHeader);
  return { entries, rest, headerRow: headerRow < 0 ? undefined : headerRow };
}
