import type { Letters } from './marks';
import {
  around,
  centreOf,
  drawPicture,
  grown,
  heightOf,
  INK_BELOW,
  median,
  shadeAt,
  widthOf,
  type Box,
  type Picture,
  type Point,
} from './picture';

/** The height that a middling letter is brought to, in pixels. */
export const LETTER = 20;
const MOST_PIXELS = 8e6;

/** How lines that should be level lie: their slope at the middle, and how they fan out in perspective. */
interface Lean {
  slope: number;
  fan: number;
}

const swapped = ({ x, y }: Point): Point => ({ x: y, y: x });

function levelled({ x, y }: Point, { slope, fan }: Lean): Point {
  return { x: x / (1 + fan * x), y: (y - slope * x) / (1 + fan * x) };
}

function sample<T>(items: readonly T[], most: number): T[] {
  const step = Math.ceil(items.length / most);
  return items.filter((_, index) => index % step === 0);
}

/** A letter's nearest neighbour is nearly always on its own line, which gives the lines' rough direction. */
function roughAngle(centres: readonly Point[]): number {
  const sum = { x: 0, y: 0 };
  for (const from of sample(centres, 500)) {
    const away = (to: Point): number =>
      to === from ? Infinity : (to.x - from.x) ** 2 + (to.y - from.y) ** 2;
    const nearest = centres.reduce((best, to) => (away(to) < away(best) ? to : best));
    const doubled = 2 * Math.atan2(nearest.y - from.y, nearest.x - from.x);
    sum.x += Math.cos(doubled);
    sum.y += Math.sin(doubled);
  }
  return Math.atan2(sum.y, sum.x) / 2;
}

/** The lean that gathers the points into the fewest level bands. Fanning has to earn its place. */
function bestLean(points: readonly Point[], band: number): Lean {
  const reach = points.reduce((most, { x, y }) => Math.max(most, Math.abs(x), Math.abs(y)), 100 * band);
  const bands = new Float32Array(Math.ceil((4 * reach) / band) + 2);
  const score = ({ slope, fan }: Lean): number => {
    bands.fill(0);
    for (const { x, y } of points) {
      const at = ((y - slope * x) / (1 + fan * x) + 2 * reach) / band;
      const index = Math.floor(at);
      bands[index]! += index + 1 - at;
      bands[index + 1]! += at - index;
    }
    return bands.reduce((sum, count) => sum + count * count, 0) * (1 - (fan * reach) ** 2 - slope ** 2);
  };
  let best = { slope: 0, fan: 0, score: 0 };
  for (const [step, steps] of [
    [0.015, 16],
    [0.004, 5],
    [0.001, 4],
  ] as const) {
    const from = best;
    for (let i = -steps; i <= steps; i++)
      for (let j = -steps; j <= steps; j++) {
        const lean = { slope: from.slope + i * step, fan: from.fan + (j * step) / reach };
        const tried = score(lean);
        if (tried > best.score) best = { ...lean, score: tried };
      }
  }
  return best;
}

function inkOf({ pixels, width }: Picture, marks: readonly Box[]): Point[] {
  const ink: Point[] = [];
  for (const { left, top, right, bottom } of marks)
    for (let y = top; y < bottom; y++)
      for (let x = left + (y % 3); x < right; x += 3)
        if (pixels[y * width + x]! < INK_BELOW) ink.push({ x, y });
  return sample(ink, 5000);
}

/**
 * The printed part of the photo as if seen square on. It goes by the print and not by the paper's edges, which
 * are often out of the frame: lines of text are made level, then the columns that they start in upright.
 * The page may come out upside down.
 */
export function straighten(photo: Picture, letters: Letters): Picture {
  const marks = sample(letters.marks, 5000);
  const centres = marks.map(centreOf);
  const middle = { x: median(centres.map(({ x }) => x)), y: median(centres.map(({ y }) => y)) };
  const angle = roughAngle(centres);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [along, across] = Math.abs(cos) > Math.abs(sin) ? [widthOf, heightOf] : [heightOf, widthOf];
  const size = median(marks.map(across));
  const turned = ({ x, y }: Point): Point => ({
    x: (x - middle.x) * cos + (y - middle.y) * sin,
    y: (y - middle.y) * cos - (x - middle.x) * sin,
  });

  const rows = bestLean(inkOf(photo, marks).map(turned), size / 4);
  const placed = marks.map((mark) => ({
    ...levelled(turned(centreOf(mark)), rows),
    half: along(mark) / 2,
    tall: across(mark) > 0.7 * size,
  }));
  const hasNeighbour = (letter: (typeof placed)[number], side: 1 | -1): boolean =>
    placed.some(({ x, y, half }) => {
      const apart = side * (x - letter.x);
      return Math.abs(y - letter.y) < size / 2 && apart > 0 && apart < half + letter.half + 1.5 * size;
    });
  const starts = placed
    .filter((letter) => !hasNeighbour(letter, -1))
    .map(({ x, y, half }) => swapped({ x: x - half, y }));
  const columns = starts.length < 4 ? { slope: -rows.slope, fan: 0 } : bestLean(starts, size / 3);

  // Specks along the paper's edge are left out: print is letters in words, and what shares a line with them.
  const inWords = placed.filter(
    (letter) => letter.tall && hasNeighbour(letter, 1) && hasNeighbour(letter, -1),
  );
  const print = placed
    .filter((letter) => inWords.length === 0 || inWords.some(({ y }) => Math.abs(y - letter.y) < size))
    .map((letter) => swapped(levelled(swapped(letter), columns)))
    .map(({ x, y }) => ({ left: x - 3 * size, top: y, right: x + 3 * size, bottom: y }))
    .reduce(around);
  const page = grown(print, 4 * size);
  const scale = Math.min(LETTER / size, Math.sqrt(MOST_PIXELS / (widthOf(page) * heightOf(page))));
  // Each step above, undone in turn, on bare numbers because it runs for millions of pixels.
  return drawPicture(Math.ceil(widthOf(page) * scale), Math.ceil(heightOf(page) * scale), (outX, outY) => {
    const v = page.top + outY / scale;
    const u = page.left + outX / scale + columns.slope * v;
    const depth = 1 - columns.fan * v - rows.fan * u;
    const x = u / depth;
    const y = (v + rows.slope * u) / depth;
    return shadeAt(photo, middle.x + x * cos - y * sin, middle.y + x * sin + y * cos);
  });
}
