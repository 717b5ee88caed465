import { readdirSync, readFileSync } from 'node:fs';

import { parseSheet } from '@/lib/sheet/parse';

const FOLDER = `${process.env.DATA_DIR}/team-sheets/typed`;
const read = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8');

const VARIANTS = {
  'as saved': (text) => text,
  'with old Mac line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'with blank rows': (text) => text.replace(/\n/g, '\n \n'),
  'under a title': (text) => `Harbour RFC 2nd XV\n16 January 2027\n\n${text}`,
  'with other separators': (text) => text.replace(/[\t;]/g, ' | '),
  'in capitals': (text) => text.toUpperCase(),
  'in small letters': (text) => text.toLowerCase(),
  'with accents as separate characters': (text) => text.normalize('NFD'),
};

describe.each(readdirSync(FOLDER).filter((name) => name !== 'expected.json'))('%s', (file) => {
  test.each(Object.entries(VARIANTS))('%s', (_, vary) => {
    const ticked = parseSheet(vary(read(file))).map(({ rows }) =>
      Object.fromEntries(rows.filter(({ selected }) => selected).map(({ number, name }) => [number, name])),
    );
    expect(ticked).toEqual([JSON.parse(read('expected.json'))]);
  });
});
