import type { ReaderNews, ReadOptions } from '../reader-types';

export type Listener = (news: ReaderNews) => void;
type Stop = () => void;

/** Reads one photo in a worker of its own. Stopping it gives back all of the engine's memory. */
export function startWorker(script: BlobPart, imageUri: string, listen: Listener): Stop {
  const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  const worker = new Worker(url);
  worker.onmessage = ({ data }: MessageEvent<ReaderNews>) => listen(data);
  worker.onerror = ({ message }) => listen({ failure: String(message) });
  worker.postMessage(imageUri);
  return () => {
    worker.terminate();
    URL.revokeObjectURL(url);
  };
}

/** Follows a reading to its end, and stops it however it ends. */
export async function followReading(
  start: (listen: Listener) => Stop,
  { signal, onProgress }: ReadOptions = {},
): Promise<string[]> {
  let stop: Stop | undefined;
  try {
    return await new Promise((resolve, reject) => {
      const cancel = (): void => reject(new Error('The reading was cancelled'));
      if (signal?.aborted) return cancel();
      signal?.addEventListener('abort', cancel);
      stop = start((news) => {
        if ('lines' in news) resolve(news.lines);
        else if ('failure' in news) reject(new Error(news.failure));
        else onProgress?.(news.progress);
      });
    });
  } finally {
    stop?.();
  }
}
