import { readFileSync } from 'node:fs';

import { rowOf } from '@/lib/history/row';
import { withId } from '@/lib/match/copies';
import { record } from '@/lib/match/event-commands';
import { endAtLastEvent } from '@/lib/match/overnight';
import { playerStats } from '@/lib/match/player-stats';
import { Refusal } from '@/lib/refusal';
import { scorerLines } from '@/lib/report/scorers';
import { decodeBackup, decodeLine } from '@/store/backup-format';
import { decodeMatch, encodeMatch, remainsOf } from '@/store/match-format';

import { diceOf } from '../fixtures/dice';
import { KICK_OFF } from '../fixtures/match';

const INPUTS = process.env.SOAK ? 100_000 : 2000;
const SAMPLE = readFileSync(require.resolve('../fixtures/stored/backup-1.ruckside'), 'utf8');
const VALUES = [...SAMPLE.matchAll(/(?<=":)("[^"]*"|[\w.-]+)/g)];
const ODD_VALUES = [
  ...['null', 'true', '-1', '0', '0.5', '100', '1e9', '1e999', '[]', '{}', '[[[[]]]]'],
  ...[
    '',
    '__proto__',
    'constructor',
    '../../x',
    '2027-02-31T00:00:00 +01',
    '9999-12-31T23:59:59Z',
    'x'.repeat(2000),
  ].map((text) => JSON.stringify(text)),
];

const { roll, pick } = diceOf(3);
const splice = (text, at, length, put) => text.slice(0, at) + put + text.slice(at + length);
const noise = () => String.fromCharCode(...Array.from({ length: roll(40) }, () => roll(pick([128, 65536]))));

function withValue(text, value) {
  const { index, 0: old } = pick(VALUES);
  return splice(text, index, old.length, value);
}

const MUTATIONS = [
  (text) => withValue(text, pick(ODD_VALUES)),
  (text) => withValue(text, pick(ODD_VALUES)),
  (text) => withValue(text, pick(VALUES)[0]),
  (text) => text.slice(0, roll(text.length + 1)),
  (text) => splice(text, roll(text.length + 1), roll(200), ''),
  (text) => splice(text, roll(text.length + 1), roll(2), noise()),
  (text) => splice(text, roll(text.length + 1), 0, text.substr(roll(text.length + 1), roll(400))),
  () => Array.from({ length: roll(9) }, () => pick([noise(), '{', '\n', ...ODD_VALUES])).join(''),
];

/** Whatever the reader accepts must work as a match, and must open again once stored. */
function read(text) {
  const docs = decodeBackup(text).lines.map(decodeLine);
  for (const doc of docs.filter(Boolean)) {
    const played = record({ type: 'try', team: 'home' })(withId(doc, 'copy'), KICK_OFF);
    const shown = JSON.stringify([rowOf(doc).score, playerStats(doc, 'home', KICK_OFF), scorerLines(doc)]);
    const stored = decodeMatch(encodeMatch(endAtLastEvent(played, KICK_OFF)));
    if (/NaN|:null/.test(shown) || !stored) throw new Error(`Accepted a broken match: ${text}`);
  }
  return docs.every(Boolean) ? 'whole' : 'partial';
}

test('generated and mutated files are read or refused, and nothing else', () => {
  const outcomes = { whole: 0, partial: 0, refused: 0 };
  for (let input = 0; input < INPUTS; input++) {
    let text = pick(MUTATIONS)(SAMPLE);
    while (roll(3) === 0) text = pick(MUTATIONS)(text);
    remainsOf(text);
    try {
      outcomes[read(text)]++;
    } catch (error) {
      if (!(error instanceof Refusal && /backup/.test(error.message))) throw error;
      outcomes.refused++;
    }
  }
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(INPUTS / 50);
});

test('each character of a file is parsed at most twice, however many matches it holds', () => {
  const [header, line] = SAMPLE.split('\n');
  const text = `${header.replace(/"matches":\d+/, '"matches":500')}\n${`${line}\n`.repeat(500)}`;
  const parse = jest.spyOn(JSON, 'parse');
  expect(decodeBackup(text).lines.filter(decodeLine)).toHaveLength(500);
  expect(parse.mock.calls.reduce((sum, [parsed]) => sum + parsed.length, 0)).toBeLessThan(2 * text.length);
  parse.mockRestore();
});
