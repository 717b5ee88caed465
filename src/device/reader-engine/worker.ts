import modelUrl from '@tesseract.js-data/nld/4.0.0_best_int/nld.traineddata.gz';

import { greyOf, type Picture } from '@/lib/scan/picture';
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
  canvas.imageSmoothingQuality = 'medium';
  canvas.drawImage(photo, 0, 0, width, height);
  photo.close();
  return greyOf(canvas.getImageData(0, 0, width, height).data, width, height);
}

onmessage = async ({ data: uri }: MessageEvent<string>) => {
  try {
    const [photo, readLine] = await Promise.all([loadPhoto(uri), loadModel().then(startTesseract)]);
    tell({ lines: readPage(photo, readLine, (progress) => tell({ progress })) });
  } catch (error) {
    tell({ failure: String(error) });
  }
};
