import { FAINT_BELOW, PAPER, type Picture } from './picture';
import { LETTER } from './straighten';

/** The blurred edge of a line, in pixels. */
const FRINGE = 2;

/** Flags the pixels of each dark run at least `least` long, and its fringe. */
function longRuns({ pixels, width, height }: Picture, upright: boolean, least: number): Uint8Array {
  const [lines, length, lineStep, step] = upright ? [width, height, 1, width] : [height, width, width, 1];
  const flags = new Uint8Array(pixels.length);
  for (let line = 0; line < lines; line++) {
    let run = 0;
    for (let along = 0, at = line * lineStep; along <= length; along++, at += step) {
      if (along < length && pixels[at]! < FAINT_BELOW) {
        run++;
        continue;
      }
      if (run >= least)
        for (let back = 1; back <= run; back++)
          for (let side = -FRINGE; side <= FRINGE; side++) flags[at - back * step + side * lineStep] = 1;
      run = 0;
    }
  }
  return flags;
}

/** Rubs a table's lines out of a straightened page, and flags the pixels where the upright ones were. */
export function rubOutRuling(page: Picture): Uint8Array {
  const { pixels, width } = page;
  const level = longRuns(page, false, 7 * LETTER);
  const upright = longRuns(page, true, 3.5 * LETTER);
  // The tail of a g or a y that dips into a line keeps that stretch of it.
  for (let at = pixels.length - 1; at >= width; at--)
    if (level[at] && !level[at - width] && pixels[at - width]! < FAINT_BELOW)
      for (let below = at; level[below]; below += width) level[below] = 0;
  for (let at = 0; at < pixels.length; at++) if (level[at] || upright[at]) pixels[at] = PAPER;
  return upright;
}
