import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';
import engine from 'reader-engine/engine.worker';

import { Refusal } from '@/lib/refusal';

import { followReading, startWorker } from './reader-engine/run';
import type { ReadText } from './reader-types';

export const readText: ReadText = async (imageUri, options) => {
  const script = await fetch(Asset.fromModule(engine).uri, { signal: options?.signal })
    .then((response) => response.blob())
    .catch(() => {
      throw new Refusal('The reader is not in this browser yet. Go online once to scan, or paste the list.');
    });
  return followReading((listen) => startWorker(script, imageUri, listen), options);
};

/** A browser starts the worker itself. */
export function ReaderHost(): ReactNode {
  return null;
}
