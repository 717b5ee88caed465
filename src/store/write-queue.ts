import { createStore } from 'zustand';

type Write = () => Promise<void>;

const RETRY_MS = 5000;

export const writeStatus = createStore(() => ({ failed: false }));

const waiting = new Map<string, Write>();
const failed = new Map<string, Write>();
let draining = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Runs `write` on a microtask, after the writes before it, one at a time. It replaces a write for the
 * same key that has not begun. A write that fails holds up no other, so deleting a match can make room,
 * and is tried again with the next change or after a few seconds.
 */
export function queueWrite(key: string, write: Write): void {
  waiting.set(key, write);
  start();
}

function start(): void {
  clearTimeout(retryTimer);
  for (const [key, write] of failed) if (!waiting.has(key)) waiting.set(key, write);
  if (draining) return;
  draining = true;
  void Promise.resolve().then(drain);
}

async function drain(): Promise<void> {
  // A Map's iterator also visits what is queued while a write is under way.
  for (const [key, write] of waiting) {
    waiting.delete(key);
    try {
      await write();
      failed.delete(key);
    } catch {
      failed.set(key, write);
    }
  }
  draining = false;
  const anyFailed = failed.size > 0;
  if (anyFailed) retryTimer = setTimeout(start, RETRY_MS);
  if (anyFailed !== writeStatus.getState().failed) writeStatus.setState({ failed: anyFailed });
}
