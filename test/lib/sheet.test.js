import fc from 'fast-check';

import { blankSheet, playersFrom } from '@/lib/match/sheets';
import { fitSheets } from '@/lib/sheet/fit';
import {
  addLine,
  changeLine,
  linesOf,
  nextFreeNumber,
  numberError,
  removeLine,
  rowsOf,
} from '@/lib/sheet/lines';

const FIFTEENS = { squadSize: 23, onField: 15 };
const SEVENS = { squadSize: 13, onField: 7 };
const BLANK = linesOf(blankSheet(23), 15);

const numbers = (rows) => rows.map((row) => row.number);
const starting = (lines) => numbers(lines.filter((line) => line.starter));

test('adding goes on to 99, then fills the gaps, then stops', () => {
  let lines = removeLine(BLANK, 13, 15);
  const added = [];
  for (let free; (free = nextFreeNumber(lines)); lines = addLine(lines, free, 15)) added.push(free);
  expect(added).toEqual([...numbers(blankSheet(99)).slice(23), 13]);
});

test('a side with no 13 still starts fifteen, and a renumbered starter still starts', () => {
  expect(starting(removeLine(BLANK, 13, 15)).slice(11)).toEqual([12, 14, 15, 16]);
  expect(starting(changeLine(BLANK, 13, { number: 31 })).slice(11)).toEqual([12, 14, 15, 31]);
});

test('an untouched line-up is stored with no marks', () => {
  expect(rowsOf(BLANK, 15)).toEqual(blankSheet(23));
});

test('typing in one row leaves every other row the same object', () => {
  expect(numbers(changeLine(BLANK, 10, { name: 'S' }).filter((line) => !BLANK.includes(line)))).toEqual([10]);
});

test('after any edits, the match takes the sheet and gives back what was on screen', () => {
  const number = fc.integer({ min: 1, max: 30 });
  const edits = [
    (lines, a) => addLine(lines, a, 15),
    (lines, a) => removeLine(lines, a, 15),
    (lines, a, b) => changeLine(lines, a, { starter: b % 2 === 0, name: `Player ${b}` }),
    (lines, a, b) => (numberError(lines, a, String(b)) ? lines : changeLine(lines, a, { number: b })),
  ];
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...edits), number, number), { size: 'medium' }),
      (steps) => {
        const lines = steps.reduce((current, [edit, a, b]) => edit(current, a, b), BLANK);
        expect(linesOf(playersFrom('m', { home: rowsOf(lines, 15), away: [] }), 15)).toEqual(lines);
      },
    ),
    { seed: 15 },
  );
});

test('a change of format moves blank rows only, and resets who starts', () => {
  const home = rowsOf(addLine(changeLine(BLANK, 20, { name: 'Al Wu', starter: true }), 31, 15), 15);
  const sevens = fitSheets({ home, away: blankSheet(23), ...FIFTEENS }, SEVENS);
  expect(sevens).toEqual({
    home: [...blankSheet(13), { number: 20, name: 'Al Wu' }, { number: 31 }],
    away: blankSheet(13),
  });
  expect(numbers(fitSheets({ ...sevens, ...SEVENS }, FIFTEENS).home)).toEqual(numbers(home));
  expect(fitSheets({ home, away: home.slice(1), ...FIFTEENS }, FIFTEENS)).toEqual({
    home,
    away: home.slice(1),
  });
});
