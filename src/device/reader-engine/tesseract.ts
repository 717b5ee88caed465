import createCore from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js';

import type { Picture } from '@/lib/scan/picture';
import type { LineReader, Reading } from '@/lib/scan/read-phrase';

/** Page segmentation modes. The first reads better, but now and then takes a line for noise. */
const SINGLE_LINE = '7';
const RAW_LINE = '13';

function pgmFile({ pixels, width, height }: Picture): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
}

export async function startTesseract(model: Uint8Array): Promise<LineReader> {
  const core = await createCore();
  core.FS.writeFile('/nld.traineddata', model);
  const api = new core.TessBaseAPI();
  if (api.Init('/', 'nld') !== 0) throw new Error('Tesseract could not load its model');
  // Every line is already dark on light.
  api.SetVariable('tessedit_do_invert', '0');
  const read = (mode: string): Reading => {
    api.SetVariable('tessedit_pageseg_mode', mode);
    api.SetImageFile(1, 0);
    return { text: api.GetUTF8Text().trim(), confidence: api.MeanTextConf() };
  };
  return (line) => {
    core.FS.writeFile('/input', pgmFile(line));
    const reading = read(SINGLE_LINE);
    return reading.text ? reading : read(RAW_LINE);
  };
}
