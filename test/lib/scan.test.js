import { linesOf } from '@/lib/scan/layout';
import { mendReading } from '@/lib/scan/mend';
import { blankPicture, drawPicture } from '@/lib/scan/picture';
import { readPage } from '@/lib/scan/read-page';
import { readPhrase } from '@/lib/scan/read-phrase';

test.each([
  ['18 lain lllingworth', '18 Iain Illingworth'],
  ['9 J) Meyer', '9 JJ Meyer'],
  ['5 T] Burns', '5 TJ Burns'],
  ["AI 0'Hara", "Al O'Hara"],
  ['Il Emily GiLL', '11 Emily Gill'],
  ['3, SamJones', '3. Sam Jones'],
  ['17 Kyle williams', '17 Kyle Williams'],
  ['xavier Mccall', 'Xavier McCall'],
  ['Leo Núfiez', 'Leo Núñez'],
  ['Frangois MeGill', 'François McGill'],
  ['lIlona Mcinnes', 'Ilona McInnes'],
  ['Nia Mclinally', 'Nia McInally'],
  ['4 Nia 1rwin', '4 Nia Irwin'],
  ['Nia Gill (Cc)', 'Nia Gill (c)'],
  ['Wil! Maclintosh', 'Will MacIntosh'],
])('"%s" was printed as "%s"', (read, printed) => expect(mendReading(read)).toBe(printed));

test.each([
  '7 Luc le Roux (c)',
  'Rory McIlroy',
  'Ian MacLeod',
  'Meg Maclean',
  'Al FitzGerald',
  '4 ALI WILLIAMS',
  '6 van der Walt',
])('"%s" needs no mending', (text) => expect(mendReading(text)).toBe(text));

test.each([
  [['Huw loane', 'Huw Iloane', 'Huw Iloane'], 'Huw Ioane'],
  [['Tosefa Gill', 'Iosefa Gill', 'Tosefa Gill'], 'Iosefa Gill'],
  [['Nia Isley', 'Nia Isley', 'Nia Ilsley'], 'Nia Ilsley'],
  [['Al Alii', 'Al Alii', "Al Ali'i"], "Al Ali'i"],
  [['Ilona Gill', 'Ilona Gill', 'Iona Gill'], 'Ilona Gill'],
  [['Tom Burns', 'Tom Bums', 'Tom Burns'], 'Tom Burns'],
])('the readings %j come from "%s"', (texts, printed) => {
  const waiting = [...texts];
  const readLine = () => ({ text: waiting.shift(), confidence: 80 });
  const phrase = { left: 5, top: 5, right: 95, bottom: 25 };
  expect(readPhrase(blankPicture(100, 30), phrase, readLine).text).toBe(printed);
});

test('a bench that is longer than the list beside it stays in its column', () => {
  const at = (left, row, text) => ({
    left,
    right: left + 14 * text.length,
    top: 50 * row,
    bottom: 50 * row + 28,
    text,
  });
  const phrases = [
    at(0, 0, 'Harbour RFC Second Fifteen v Old Millians'),
    ...[at(0, 1, '2 Al Wu'), at(400, 1, '16 Joe Park'), at(0, 2, '1 Huw Rees'), at(400, 2, '17 Sam Jones')],
    at(400, 3, '18 Dara Lock'),
  ];
  expect(linesOf(phrases).slice(2)).toEqual(['1 Huw Rees\t17 Sam Jones', '\t18 Dara Lock']);
});

/** A shaded, ruled table of 12 rows and 3 columns, with a block for each letter. */
function tablePhoto(degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  return drawPicture(1100, 1100, (atX, atY) => {
    const depth = 1 + (atX - 550) / 6000;
    const x = 375 + ((atX - 550) * cos + (atY - 550) * sin) / depth;
    const y = 240 + ((atY - 550) * cos - (atX - 550) * sin) / depth;
    const inTable = x >= 0 && x < 752 && y >= 0 && y < 482;
    const ruled = x % 250 < 2 || y % 40 < 2;
    const letter = y % 40 > 12 && y % 40 < 28 && x % 250 > 14 && x % 250 < 168 && (x % 250) % 14 < 9;
    return (inTable && (ruled || letter) ? 30 : 240) * (1 - atX / 2000);
  });
}

test.each([0, -8, 30, 92])('a ruled table turned %i° comes apart into its cells', (degrees) => {
  const lines = readPage(tablePhoto(degrees), () => ({ text: 'Cell', confidence: 95 }), jest.fn());
  expect(lines).toEqual(Array(12).fill('Cell\tCell\tCell'));
});

test.each([1, 300])('a blank picture %i pixels wide has no text', (side) => {
  expect(
    readPage(
      drawPicture(side, side, () => 230),
      jest.fn(),
      jest.fn(),
    ),
  ).toEqual([]);
});
