import fc from 'fast-check';

import { parseSheet } from '@/lib/sheet/parse';
import { previewOf, rowError } from '@/lib/sheet/preview';

import { damagedText, writtenSquad } from '../fixtures/sheet-texts';

const runs = (full) => ({ seed: 15, numRuns: process.env.SOAK === '1' ? full : full / 50 });
const TIMEOUT_MS = 600_000;

test(
  'a squad comes back as it was written',
  () =>
    fc.assert(
      fc.property(writtenSquad, ({ rows, text }) => {
        const expected = rows.map((row) => ({ ...row, selected: true })).sort((a, b) => a.number - b.number);
        expect(parseSheet(text).map((team) => team.rows)).toEqual([expected]);
      }),
      runs(25_000),
    ),
  TIMEOUT_MS,
);

test(
  'any text gives at most two teams, whose rows can be applied or say why not',
  () =>
    fc.assert(
      fc.property(damagedText, fc.boolean(), (text, scanned) => {
        const lists = previewOf(parseSheet(text, { scanned }), { home: 'Harbour', away: 'Dockers' }, 'home');
        const isSound = (row, _, rows) => (row.selected ? !rowError(row, rows) : !!row.doubt);
        return lists.length <= 2 && lists.every(({ rows }) => rows.every(isSound));
      }),
      runs(100_000),
    ),
  TIMEOUT_MS,
);
