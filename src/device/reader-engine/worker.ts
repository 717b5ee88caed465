import modelUrl from '@tesseract.js-data/nld/4.0.0_best_int/nld.traineddata.gz';

import { blankPicture, greyOf, type Picture } from '@/lib/scan/picture';
import { readPage } from '@/lib/scan/read-page';

import { LONGEST_SIDE, type ReaderNews } from '../reader-types';
import { startTesseract } from './tesseract';

const tell = (news: ReaderNews): void => postMessage(news);

async function loadModel(): Promise<Uint8Array> {
  const packed = (await fetch(modelUrl)).body!;
  return new Uint8Array(
    await new Response(packed.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer(),
  );
}

async function loadPhoto(uri: string): Promise<Picture> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, LONGEST_SIDE / Math.max(photo.width, photo.height));
  const [width, height] = [Math.ceil(photo.width * scale), Math.ceil(photo.height * scale)];
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  // A transparent picture is print on paper too.
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  // Finer smoothing costs memory, and shows only below half size.
  canvas.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  canvas.drawImage(photo, 0, 0, width, height);
  photo.close();
  const picture = blankPicture(width, height);
  // A row at a time, so that there is never a second copy in colour.
  for (let y = 0; y < height; y++)
    picture.pixels.set(greyOf(canvas.getImageData(0, y, width, 1).data), y * width);
  canvas.canvas.height = 0;
  return picture;
}

onmessage = async ({ data: uri }: MessageEvent<string>) => {
  try {
    // In turn, so that the full-size photo is gone before the engine takes its memory.
    const photo = await loadPhoto(uri);
    const readLine = await startTesseract(await loadModel());
    tell({ lines: readPage(photo, readLine, (progress) => tell({ progress })) });
  } catch (error) {
    tell({ failure: String(error) });
  }
};
