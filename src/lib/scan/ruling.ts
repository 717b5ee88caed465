import { FAINT_BELOW, PAPER, type Picture } from './picture';
import { LETTER } from './straighten';

/** The blurred edge of a line, in pixels. */
const FRINGE = 2;
/** On curled paper a line is a staircase of runs, as short as this. */
const SHORTEST_STAIR = 1.8 * LETTER;

/** Flags each line that is somewhere straight for `least` pixels, and its fringe. */
function ruledLines({ pixels, width, height }: Picture, upright: boolean, least: number): Uint8Array {
  const [lines, length, lineStep, step] = upright ? [width, height, 1, width] : [height, width, width, 1];
  const runs: { first: number; last: number }[] = [];
  for (let line = 0; line < lines; line++) {
    let run = 0;
    for (let along = 0, at = line * lineStep; along <= length; along++, at += step) {
      if (along < length && pixels[at]! < FAINT_BELOW) {
        run++;
        continue;
      }
      if (run >= SHORTEST_STAIR) runs.push({ first: at - run * step, last: at - step });
      run = 0;
    }
  }
  const flags = new Uint8Array(pixels.length);
  // There and back, to follow the stairs both ways from a long run.
  for (const { first, last } of [...runs, ...runs.reverse()]) {
    if (last - first < least * step && !flags[first] && !flags[last]) continue;
    for (let at = first; at <= last; at += step)
      for (let side = -FRINGE; side <= FRINGE; side++) flags[at + side * lineStep] = 1;
  }
  return flags;
}

/** Rubs a table's lines out of a straightened page, and flags the pixels where the upright ones were. */
export function rubOutRuling(page: Picture): Uint8Array {
  const { pixels, width } = page;
  const level = ruledLines(page, false, 7 * LETTER);
  const upright = ruledLines(page, true, 3.5 * LETTER);
  // The tail of a g or a y that dips into a line keeps that stretch of it.
  for (let at = pixels.length - 1; at >= 2 * width; at--)
    if (
      level[at] &&
      !level[at - width] &&
      Math.max(pixels[at - width]!, pixels[at - 2 * width]!) < FAINT_BELOW
    )
      for (let below = at; level[below]; below += width) level[below] = 0;
  for (let at = 0; at < pixels.length; at++) if (level[at] || upright[at]) pixels[at] = PAPER;
  return upright;
}
