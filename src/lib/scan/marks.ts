import {
  grown,
  heightOf,
  INK_BELOW,
  median,
  PAPER,
  shadeAt,
  widthOf,
  type Box,
  type Picture,
} from './picture';

/** In pixels. Nothing outside these is a letter that could be read. */
const SMALLEST_LETTER = 6;
const LARGEST_LETTER = 160;

/** The box of every connected patch of ink. Pixels under `faintBelow` count where they touch one. */
export function marksOf({ pixels, width }: Picture, faintBelow = INK_BELOW): Box[] {
  const left = pixels.slice();
  const marks: Box[] = [];
  const waiting: number[] = [];
  const take = (at: number): void => {
    if (at < 0 || at >= left.length || left[at]! >= faintBelow) return;
    left[at] = PAPER;
    waiting.push(at);
  };
  for (let start = 0; start < left.length; start++) {
    if (left[start]! >= INK_BELOW) continue;
    take(start);
    const mark = { left: width, top: Math.floor(start / width), right: 0, bottom: 0 };
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      const x = at % width;
      mark.left = Math.min(mark.left, x);
      mark.right = Math.max(mark.right, x + 1);
      mark.top = Math.min(mark.top, (at - x) / width);
      mark.bottom = Math.max(mark.bottom, (at - x) / width + 1);
      for (let row = at - width; row <= at + width; row += width) {
        if (x > 0) take(row - 1);
        take(row);
        if (x < width - 1) take(row + 1);
      }
    }
    marks.push(mark);
  }
  return marks;
}

export function lengthOf(mark: Box): number {
  return Math.max(widthOf(mark), heightOf(mark));
}

/** How much of a ring round the mark is clean. Print has paper round it; grass and wood grain have not. */
export function cleanShare(picture: Picture, mark: Box, away: number, cleanAbove = 235): number {
  const { left, top, right, bottom } = grown(mark, away);
  const isClean = (x: number, y: number): number => Number(shadeAt(picture, x, y) > cleanAbove);
  let clean = 0;
  for (let x = left; x < right; x++) clean += isClean(x, top) + isClean(x, bottom);
  for (let y = top; y < bottom; y++) clean += isClean(left, y) + isClean(right, y);
  return clean / (2 * (right - left + bottom - top));
}

export interface Letters {
  marks: Box[];
  /** The height of a middling letter: the unit of every distance on the page. */
  size: number;
}

/** The marks that have the size and setting of letters. */
export function lettersOf(picture: Picture): Letters {
  const likely = marksOf(picture).filter(
    (mark) =>
      Math.min(widthOf(mark), heightOf(mark)) >= 2 &&
      lengthOf(mark) >= SMALLEST_LETTER &&
      lengthOf(mark) <= LARGEST_LETTER &&
      cleanShare(picture, mark, 4) > 0.4 &&
      cleanShare(picture, mark, 28) > 0.55,
  );
  const size = median(likely.map(lengthOf));
  return { size, marks: likely.filter((mark) => lengthOf(mark) > size / 2 && lengthOf(mark) < size * 5) };
}
