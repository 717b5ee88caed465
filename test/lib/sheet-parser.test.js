import { Refusal } from '@/lib/refusal';
import { parseSheet } from '@/lib/sheet/parse';
import { previewOf } from '@/lib/sheet/preview';

/** Ticked rows only, with " v " between teams. */
const ticked = (text, options) =>
  parseSheet(text, options)
    .map(({ rows }) =>
      rows.flatMap(({ number, name, selected }) => (selected ? `${number} ${name}` : [])).join(', '),
    )
    .join(' v ');

const doubts = (text, options) => parseSheet(text, options)[0].rows.flatMap(({ doubt }) => doubt ?? []);

test.each([
  '10 Sam Jones',
  '10. Sam Jones (c)',
  '10.Sam Jones ©',
  '10Sam Jones',
  'No. 10 – JONES, Sam',
  'No 10 Jones, Sam (Captain)',
  '#10 Sam JONES',
  '(10) Sam Jones [vc]',
  '10) sam jones',
  '10: SAM JONES - Captain',
  '10 - Sam Jones - Fly-half',
  '10 Sam Jones, fly-half',
  '10 Sam Jones C',
  '10 Fly-half: Sam Jones',
  '10 Sam Jones 4410937',
  '10 Sam Jones 07700 900123',
  '10 Sam Jones (Leeds, 24 caps)',
  '10 Sam Jones – 24 caps',
  '• *10* _Sam Jones_ 💪🏽',
  '10 @Sam Jones',
  '🔟 Sam Jones',
  '1️⃣0️⃣ Sam Jones',
  '１０\u00A0Sam  Jones',
  '[09/01/2027, 12:45] Coach Dai: 10 Sam Jones',
  '10 Sam Jones <This message was edited>',
  '10 ~Joe Park~ Sam Jones',
  '10.\u2060 \u2060@\u2068~Sam Jones\u2069',
  '10.@Sam Jones',
  '⑩ Sam Jones',
  '10 -> Sam Jones',
  '10........Sam Jones',
  '10 [Fly half] Sam Jones',
  '10 Sam Jones DEBUT',
  '10 Sam Jones sponsored by Acme Ltd',
  'Subs - 10 Sam Jones',
  'Sam Jones 10 Fly-half',
  'Sam Jones (10) - Centre',
  'Sam Jones - No. 8 - 10',
  '10,Sam Jones',
  '10.0;"Jones, Sam"',
  '| 10 | Sam Jones |',
  'Sam Jones\t10',
  'Sam Jones (10)',
  '10\tSam\tJones',
  '10\tJONES\tSam',
  '10\tFly-half\tSam Jones\t4410937',
])('%s', (text) => expect(ticked(text)).toBe('10 Sam Jones'));

test.each([
  'Noël Bruyère',
  "Eve Fa'alogo",
  'Dara O’Hara',
  'Jean-Guy St John',
  'JJ van der Walt',
  'Al McAlpine',
  'S. Jones',
  'Dara Lock',
  'Jonty May',
  'May Jones',
  'Lukhanyo Am',
  'Min Ko',
  'Sam V Jones',
  "'Aisea ʻOfa",
  '山田 太郎',
])('%s is kept as written', (name) => {
  expect(ticked(`11 ${name}`)).toBe(`11 ${name}`);
  expect(ticked(`11\t${name}\tWing`)).toBe(`11 ${name}`);
});

test.each([
  '1st XV v Castle Vale',
  'U14 Girls',
  'Under 14 Cup: Round 2',
  '9 January',
  '9 January 2027',
  '9 Jan, meet 12:45',
  '9-Jan-27',
  'Sat 3 Oct',
  'Date: 3 Oct at home',
  '09/01/2027 Home',
  '14:30 Kick-off',
  '2.30 Kick-off',
  '2 pm KO',
  '2PM KO',
  'Kick-off 3 pm · Pitch 2',
  'Venue: 12 Station Road',
  '12 Station Road',
  '4G pitch',
  '3 more needed please',
  '£5 Match Fee',
  '10 Pound subs please',
  '~7 Joe Park~',
  'Referee: Niamh Wingate',
  'Touch judges: 1 Al Wu, 2 Joe Park',
  'Harbour 24 Castle Vale 17',
  'Page 1 of 2',
])('"%s" is no player', (line) => {
  expect(ticked(`${line}\n\n21 Sam Jones\n22 Al Wu\n\n${line}`)).toBe('21 Sam Jones, 22 Al Wu');
});

test.each([
  ['lone carriage returns', '2 Ed Hooker\r4 Dara Lock\r8 Hennie van der Walt'],
  ['capitals', 'NO.;FIRST NAME;SURNAME\n2;ED;HOOKER\n4;DARA;LOCK\n8;HENNIE;VAN DER WALT'],
  ['surname first', 'last_name,first_name,shirt_number\nHooker,Ed,2\nLock,Dara,4\nvan der Walt,Hennie,8'],
  [
    'ages and clubs',
    'Age,Club,Player,No\n21,Old Wesley,Ed Hooker,2\n22,Cork Con,Dara Lock,4\n23,St Marys,Hennie van der Walt,8',
  ],
  [
    'ages, with no header',
    '2,Ed Hooker,27,Old Wesley\n4,Dara Lock,19,Cork Con\n8,Hennie van der Walt,23,St Marys',
  ],
  ['a total', 'Ed Hooker,2\nDara Lock,4\nHennie van der Walt,8\nTotal,14'],
  ['a row count', '0,2,Ed Hooker\n1,4,Dara Lock\n2,8,Hennie van der Walt'],
  [
    'a coach in the table',
    'No,Name,Role\n2,Ed Hooker,\n4,Dara Lock,\n8,Hennie van der Walt,\n9,Dai Rees,Coach',
  ],
  ['positions after one space', '2 Ed Hooker Hooker\n4 Dara Lock Lock\n8 Hennie van der Walt Number 8'],
  ['positions first', '2 Hooker Ed Hooker\n4 Second row Dara Lock\n8 No. 8 Hennie van der Walt'],
  ['positions before the number', 'Hooker 2 Ed Hooker\nLock 4 Dara Lock\nBack row 8 Hennie van der Walt'],
  [
    'columns of spaces',
    '2   Ed Hooker             Leeds\n4   Dara Lock             York\n8   Hennie van der Walt   Hull',
  ],
  ['numbers last', 'Pitch 3\nEd Hooker 2\nDara Lock - 4\nHennie van der Walt (8)'],
  ['numbers on their own lines', '2\nEd Hooker\n4\nDara Lock\n8\nHennie van der Walt'],
  ['one line', 'Harbour: 8 Hennie van der Walt (Wu 55); 4 Dara Lock. Replacements: 2 Ed Hooker.'],
  ['a day before it', 'Team for Saturday: 2 Ed Hooker, 4 Dara Lock, 8 Hennie van der Walt. Good luck all'],
  ['a coach after it', '2 Ed Hooker, 4 Dara Lock, 8 Hennie van der Walt, Coach: Dai Rees'],
  ['empty shirts', '2 Ed Hooker\n3\n4 Dara Lock\n5.\nBench\n8 Hennie van der Walt'],
  ['a line for each unit', 'Front row: 2 Ed Hooker\n2nd row: 4 Dara Lock\nLoose trio: 8 Hennie van der Walt'],
  ['a sentence', '2 Ed Hooker, 4 Dara Lock and 8 Hennie van der Walt'],
  ['a bench beside', 'Starting XV\tBench\n4 Dara Lock\t8 Hennie van der Walt\n2 Ed Hooker'],
  ['a bench in columns', 'No\tName\t\tNo\tName\n2\tEd Hooker\t\t8\tHennie van der Walt\n4\tDara Lock'],
  ['a stray quotation mark', '2,"Ed Hooker\n4,Dara Lock\n8,Hennie van der Walt'],
])('a list with %s', (_, text) =>
  expect(ticked(text)).toBe('2 Ed Hooker, 4 Dara Lock, 8 Hennie van der Walt'),
);

describe('two teams', () => {
  const sides = (text, home, away) =>
    previewOf(parseSheet(text), { home, away }, 'away').map(({ team }) => team);

  test.each([
    'Dockers v Kestrels\nKestrels\tDockers\n1 Al Wu\t1 Joe Park\n2 Sam Jones\t2 Huw Rees',
    'Kestrels,,Dockers,\nNo,Name,No,Name\n1,Al Wu,1,Joe Park\n2,Sam Jones,2,Huw Rees',
    'Kestrels\n1 Al Wu\nBench\n2 Sam Jones\n\nDockers\n1 Joe Park\nBench\n2 Huw Rees',
    'Kestrels: 2 Sam Jones, 1 Al Wu. Dockers: 2 Huw Rees, 1 Joe Park.',
    'team,number,name\nKestrels,1,Al Wu\nDockers,1,Joe Park\nKestrels,2,Sam Jones\nDockers,2,Huw Rees',
  ])('%j', (text) => {
    expect(ticked(text)).toBe('1 Al Wu, 2 Sam Jones v 1 Joe Park, 2 Huw Rees');
    expect(sides(text, 'Dockers RFC', 'Away')).toEqual(['away', 'home']);
    expect(sides(text, 'Harbour', 'Old Millians')).toEqual(['home', 'away']);
  });

  test.each(['1 Al Wu 1 Joe Park\n2 Sam Jones 2 Huw Rees', '1 Al Wu\n2 Sam Jones\n1 Joe Park\n2 Huw Rees'])(
    'with no headings: %j',
    (text) => expect(ticked(text)).toBe('1 Al Wu, 2 Sam Jones v 1 Joe Park, 2 Huw Rees'),
  );

  test('Home and Away columns share one column of numbers', () => {
    const text = 'No\tAway\tHome\n1\tAl Wu\tJoe Park\n2\tSam Jones\tHuw Rees';
    expect(ticked(text)).toBe('1 Al Wu, 2 Sam Jones v 1 Joe Park, 2 Huw Rees');
    expect(sides(text, 'Harbour', 'Dockers')).toEqual(['away', 'home']);
  });

  test('one team goes to the open tab, whatever its heading', () => {
    expect(sides('Harbour: 1 Al Wu', 'Harbour', 'Dockers')).toEqual(['away']);
  });
});

test('a surname that is a month is a player when it follows on', () => {
  expect(ticked('3 May\n\n10 Ford\n11 May\n12 Lock')).toBe('10 Ford, 11 May, 12 Lock');
});

test('a doubtful or duplicate row comes unticked, with the reason', () => {
  const text = `1 Al Wu\n1 Joe Park\n2 TBC\n3 Ga\uFFFDl Rees\n4 Sam ${'x'.repeat(60)}\n5 Huw Rees?\n100 Sam Jones`;
  expect(ticked(text)).toBe('1 Al Wu');
  expect(doubts(text)).toEqual(
    ['listed twice', 'No player', 'spelling', '60 characters', 'question mark', '1 to 99'].map((words) =>
      expect.stringContaining(words),
    ),
  );
});

test('initials in a column of their own are no surname in capitals', () => {
  expect(ticked('1;TJ;Park')).toBe('1 TJ Park');
});

test('a surname of two words is turned round with the rest of its list', () => {
  expect(ticked('1 Wu, Al\n2 Lloyd Rees, Huw\n3 Park, Joe')).toBe('1 Al Wu, 2 Huw Lloyd Rees, 3 Joe Park');
});

test('a surname that is a month is a player before its number too', () => {
  expect(ticked('Sat May 3\nAl Wu 10\nJo May 11')).toBe('10 Al Wu, 11 Jo May');
});

test.each([
  ['Joe Park / Sam Jones', 'Two players'],
  ['Joe or Sam', 'Two players'],
  ['Joe Park TBC', 'not certain'],
  ['Joe Park (if fit)', 'not certain'],
  ['Joe Park (?)', 'question mark'],
])('a shirt that is not settled comes unticked: %s', (words, reason) => {
  const text = `1 Al Wu / Prop\n2 ${words}\n3 Huw Rees - Leeds/York`;
  expect(ticked(text)).toBe('1 Al Wu, 3 Huw Rees');
  expect(doubts(text)).toEqual([expect.stringContaining(reason)]);
});

test('a player with no number is shown, not dropped', () => {
  expect(doubts('1,Al Wu\n,Sam Jones\n3,Joe Park\n,Replacements\n16,Huw Rees')).toEqual(['Has no number']);
  expect(doubts('No,Name\n#N/A,Al Wu\n2,Sam Jones\n3,Huw Rees\n,Joe Park')).toEqual(
    Array(2).fill('Has no number'),
  );
});

describe('a number that a photo lost', () => {
  const scanned = { scanned: true };

  test.each(['U Sam Jones', '10 Sam Jones', '711 Sam Jones'])('is taken from its place: %s', (line) => {
    expect(ticked(`10 Al Wu\n${line}\n12 Joe Park`, scanned)).toBe('10 Al Wu, 11 Sam Jones, 12 Joe Park');
  });

  test('is only suggested at the end of a list, where numbers often jump', () => {
    expect(doubts('19\tAl Wu\n20\tSam Jones\n\tJoe Park', scanned)).toEqual([
      'Hard to read: check the number',
    ]);
  });

  test('is never changed when it could be right', () => {
    const text = '3 Al Wu\n24 Sam Jones\n5 Joe Park';
    expect(doubts(text, scanned)).toEqual(['Out of order: could be number 4']);
    expect(doubts(text)).toEqual([]);
  });
});

test('more than 100 KB is refused, counted in bytes', () => {
  expect(parseSheet('a'.repeat(100 * 1024))).toEqual([]);
  expect(() => parseSheet('é'.repeat(51 * 1024))).toThrow(Refusal);
});
