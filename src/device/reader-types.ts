/** A photo is read at this size, in pixels. */
export const LONGEST_SIDE = 2400;

export interface ReadOptions {
  /** Ends the reading and frees its memory. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** The lines of text in a photo, with a tab between columns. */
export type ReadText = (imageUri: string, options?: ReadOptions) => Promise<string[]>;

export type ReaderNews = { progress: number } | { lines: string[] } | { failure: string };
