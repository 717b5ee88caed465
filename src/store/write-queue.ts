import { createStore } from 'zustand';

type Write = () => Promise<void>;

const RETRY_MS = 5000;

export const writeStatus = createStore(() => ({ failed: false }));

const waiting = new Map<string | symbol, Write>();
const failed = new Map<string | symbol, Write>();
let draining: Promise<void> | undefined;
let stopped = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Runs `write` on a microtask, after the writes before it, one at a time. It replaces a write for the
 * same key that has not begun. A write that fails holds up no other, so deleting a match can make room,
 * and is tried again with the next change or after a few seconds.
 */
export function queueWrite(key: string | symbol, write: Write): void {
  waiting.set(key, write);
  start();
}

/** Runs `write` in its turn, once: a failure is the caller's to report. */
export function writeOnce(write: Write): Promise<void> {
  return new Promise((resolve, reject) => queueWrite(Symbol(), () => write().then(resolve, reject)));
}

/** Tries every write that is outstanding, and answers whether all are saved. */
export async function finishSaving(): Promise<boolean> {
  start();
  while (draining) await draining;
  return failed.size === 0;
}

/** For good: storage now belongs to another tab. */
export function stopWriting(): void {
  stopped = true;
}

function start(): void {
  clearTimeout(retryTimer);
  for (const [key, write] of failed) if (!waiting.has(key)) waiting.set(key, write);
  draining ??= Promise.resolve().then(drain);
}

async function drain(): Promise<void> {
  // A Map's iterator also visits what is queued while a write is under way.
  for (const [key, write] of waiting) {
    if (stopped) break;
    waiting.delete(key);
    // Forgotten now, or a change to another key during this write would queue the older one after it.
    failed.delete(key);
    try {
      await write();
    } catch {
      failed.set(key, write);
    }
  }
  draining = undefined;
  const anyFailed = failed.size > 0;
  if (anyFailed && !stopped) retryTimer = setTimeout(start, RETRY_MS);
  if (anyFailed !== writeStatus.getState().failed) writeStatus.setState({ failed: anyFailed });
}
