/** One byte a pixel, row by row: 0 is ink and 255 is paper. */
export interface Picture {
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
}

/** `right` and `bottom` are just outside it. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

export const PAPER = 255;
/** In even light, anything darker is ink. */
export const INK_BELOW = 150;
/** Hairlines and ruled lines may be no darker than this. */
export const FAINT_BELOW = 205;

export function blankPicture(width: number, height: number): Picture {
  return { pixels: new Uint8ClampedArray(width * height).fill(PAPER), width, height };
}

export function drawPicture(width: number, height: number, shade: (x: number, y: number) => number): Picture {
  const picture = blankPicture(width, height);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) picture.pixels[y * width + x] = shade(x, y);
  return picture;
}

export function greyOf(rgba: Uint8ClampedArray): Uint8ClampedArray {
  const shades = new Uint8ClampedArray(rgba.length / 4);
  for (let at = 0; at < rgba.length; at += 4)
    shades[at / 4] = 0.3 * rgba[at]! + 0.59 * rgba[at + 1]! + 0.11 * rgba[at + 2]!;
  return shades;
}

/** The shade between pixels. Past an edge, it is the edge's. */
export function shadeAt({ pixels, width, height }: Picture, atX: number, atY: number): number {
  const x = Math.max(0, Math.min(width - 1.001, atX));
  const y = Math.max(0, Math.min(height - 1.001, atY));
  const across = x - Math.floor(x);
  const down = y - Math.floor(y);
  const at = Math.floor(y) * width + Math.floor(x);
  const upper = pixels[at]! * (1 - across) + pixels[at + 1]! * across;
  const lower = pixels[at + width]! * (1 - across) + pixels[at + width + 1]! * across;
  return upper * (1 - down) + lower * down;
}

/** A copy of one part, enlarged by `scale`, on a margin of clean paper. */
export function cutOut(picture: Picture, box: Box, margin: number, scale: Point): Picture {
  const frame = grown(box, margin);
  return drawPicture(
    Math.round(widthOf(frame) * scale.x),
    Math.round(heightOf(frame) * scale.y),
    (outX, outY) => {
      const x = frame.left + outX / scale.x;
      const y = frame.top + outY / scale.y;
      return x < box.left || x >= box.right || y < box.top || y >= box.bottom
        ? PAPER
        : shadeAt(picture, x, y);
    },
  );
}

/** Takes back some blur along the line, so that "rn" stays apart from "m". `reach` is in pixels. */
export function sharpened(picture: Picture, reach: number): Picture {
  return drawPicture(picture.width, picture.height, (x, y) => {
    const shade = picture.pixels[y * picture.width + x]!;
    return shade + 1.2 * (shade - (shadeAt(picture, x - reach, y) + shadeAt(picture, x + reach, y)) / 2);
  });
}

export function widthOf(box: Box): number {
  return box.right - box.left;
}

export function heightOf(box: Box): number {
  return box.bottom - box.top;
}

export function centreOf(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function around(a: Box, b: Box): Box {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

export function grown(box: Box, by: number): Box {
  return { left: box.left - by, top: box.top - by, right: box.right + by, bottom: box.bottom + by };
}

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
