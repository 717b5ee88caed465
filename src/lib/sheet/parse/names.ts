import {
  CAPTAINCY,
  FIRST_POSITION,
  INITIALS,
  LAST_POSITION,
  NUMBER_EIGHT,
  PARTICLE,
  POSITION,
} from './words';

/** Enough to tell that a name is too long, and a bound on the work spent on it. */
export const MOST_WORDS_LENGTH = 160;

export const isCapitals = (text: string): boolean =>
  text === text.toUpperCase() && text !== text.toLowerCase();

export function isMostly<T>(items: readonly T[], test: (item: T) => boolean): boolean {
  return items.filter(test).length > items.length / 2;
}

function capitalised(word: string): string {
  return word
    .toLowerCase()
    .replace(/(?<=(?:^['‘]?|[-.])(?:[od]['’]|mc)?)./g, (letter) => letter.toUpperCase());
}

/** Words in one case throughout get a name's usual capitals. Any other spelling is the writer's choice. */
function inNameCase(name: string): string {
  const words = name.split(' ');
  const careless = name === name.toLowerCase();
  return words
    .map((word, index) => {
      const last = index === words.length - 1;
      if (/^Ma?c\p{Lu}{2,}$/u.test(word)) return word.replace(/\p{Lu}{2,}/u, capitalised);
      if (!careless && !isCapitals(word)) return word;
      if (index > 0 && !last && PARTICLE.test(word)) return word.toLowerCase();
      const initials =
        INITIALS.test(word) || (index === 0 && word.length === 2 && !careless && !isCapitals(name));
      return initials ? word.toUpperCase() : capitalised(word);
    })
    .join(' ');
}

/** The stretches of words between dashes, colons and the like, without notes in brackets or reference numbers. */
function partsOf(words: string): string[] {
  return words
    .slice(0, MOST_WORDS_LENGTH)
    .replace(/[([{][^)\]}]*[)\]}]?/g, ' ')
    .replace(NUMBER_EIGHT, 'Eight')
    .replace(/\b2nd\b/gi, 'Second')
    .split(/ - | -|- |[–—:;|/•·]|\S*[\d@]\S*| (?:sponsored by|debut|tbc)\b/i)
    .map((part) => part.replace(/\s+/g, ' ').replace(/^[^\p{L}'‘’\uFFFD]+|[^\p{L}\p{M}'’"]+$/gu, ''))
    .filter((part) => /\p{L}/u.test(part));
}

/** What stands before a name's comma, and after it. */
type Halves = [first: string, second?: string];

function halvesOf(name: string): Halves {
  const [first = '', second] = name.split(/ ?, ?/).filter((part) => !CAPTAINCY.test(part));
  return !second || POSITION.test(second) ? [first] : [first, second];
}

/** True of "JONES, Sam" and "van der Walt, Hennie". In "Sam Jones, Leeds" the rest is a note. */
function isSurnameFirst([first, second]: Halves): boolean {
  if (!second) return false;
  const [opening = '', ...more] = first.split(' ');
  return (
    more.length === 0 ||
    PARTICLE.test(opening) ||
    /^st\.?$/i.test(opening) ||
    (isCapitals(first) && !isCapitals(second))
  );
}

/**
 * The name in each entry's words. They are taken together because Lock and Hooker are surnames too: a word is
 * a position only if most of the list has one in the same place.
 */
export function namesIn(entries: readonly string[]): string[] {
  const names = entries.map((words) => {
    const parts = partsOf(words);
    const name = parts.find((part) => !POSITION.test(part) && !CAPTAINCY.test(part)) ?? parts[0] ?? '';
    return name.replace(/ (?:vice[ -])?capt(?:ain)?$|(?<= \S+) v?c$/i, '');
  });
  const count = (position: RegExp): number =>
    names.filter((name) => position.test(name) && name.replace(position, '').includes(' ')).length;
  const position = count(FIRST_POSITION) > count(LAST_POSITION) ? FIRST_POSITION : LAST_POSITION;
  const listed = count(position) > names.length / 2;
  const halves = names.map((name) => halvesOf(name.replace(listed ? position : /^Eight /, '')));
  const turned = isMostly(halves, isSurnameFirst);
  return halves.map(([first, second]) =>
    inNameCase(second && (turned || isSurnameFirst([first, second])) ? `${second} ${first}` : first),
  );
}
