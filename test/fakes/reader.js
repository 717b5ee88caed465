/** Stands in for the photo reader. `lines` is what it finds, or a promise of that. */
export const reader = { lines: ['10 Sam Jones', '11 Al Wu'], signal: undefined };

export async function readText(_imageUri, { signal, onProgress }) {
  reader.signal = signal;
  onProgress(0.5);
  return reader.lines;
}

export const ReaderHost = () => null;
