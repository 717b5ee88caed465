import { blankPicture, drawPicture, PAPER, type Picture } from './picture';

/** The paper's brightness is judged on blocks of this many pixels a side. */
const BLOCK = 4;
/** In blocks: further than the thickest stroke of a title is wide. */
const REACH = 5;
/** Paper's own grain stays above this, in even light. */
const GRAIN = 238;
const SURELY_INK = 190;

function shrunk({ pixels, width, height }: Picture): Picture {
  return drawPicture(Math.floor(width / BLOCK), Math.floor(height / BLOCK), (x, y) => {
    let sum = 0;
    for (let down = 0; down < BLOCK; down++)
      for (let across = 0; across < BLOCK; across++)
        sum += pixels[(y * BLOCK + down) * width + x * BLOCK + across]!;
    return sum / BLOCK ** 2;
  });
}

/** Spreads the lightest (1) or darkest (-1) shade along each row. Rows come out as columns, so twice does both. */
function spread({ pixels, width, height }: Picture, sign: 1 | -1): Picture {
  // The dark goes a block further, or the paper's own edge would be left as a line of dashes.
  const reach = sign > 0 ? REACH : REACH + 1;
  return drawPicture(height, width, (y, x) => {
    let best = -PAPER;
    for (let near = Math.max(0, x - reach); near <= Math.min(width - 1, x + reach); near++)
      best = Math.max(best, sign * pixels[y * width + near]!);
    return sign * best;
  });
}

/** The shade at the heart of a stroke. */
function inkShade({ pixels }: Picture): number {
  const counts = new Uint32Array(PAPER + 1);
  for (let at = 0; at < pixels.length; at++) counts[pixels[at]!]!++;
  let left = counts.subarray(0, SURELY_INK).reduce((sum, count) => sum + count) / 10;
  return counts.findIndex((count) => (left -= count) <= 0);
}

/** Each pixel as a share of the light on the paper around it. */
function againstPaper({ pixels, width, height }: Picture, paper: Picture): Picture {
  const even = blankPicture(width, height);
  for (let y = 0; y < paper.height * BLOCK; y++) {
    const row = Math.floor(y / BLOCK) * paper.width;
    for (let block = 0, at = y * width; block < paper.width; block++) {
      const light = paper.pixels[row + block]!;
      // Where there is next to no light, a sensor's noise is not taken for print.
      const gain = PAPER / Math.max(light, 64);
      for (const end = at + BLOCK; at < end; at++) even.pixels[at] = PAPER - gain * (light - pixels[at]!);
    }
  }
  return even;
}

/** Takes out shade and glare, leaving black print on white. */
export function evenLight(photo: Picture): Picture {
  const even = againstPaper(photo, spread(spread(spread(spread(shrunk(photo), 1), 1), -1), -1));
  const ink = inkShade(even);
  const stretched = Uint8ClampedArray.from(
    { length: PAPER + 1 },
    (_, shade) => (PAPER * (shade - ink)) / (GRAIN - ink),
  );
  const { pixels } = even;
  for (let at = 0; at < pixels.length; at++) pixels[at] = stretched[pixels[at]!]!;
  return even;
}
