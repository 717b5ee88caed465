import { SECOND } from '@/lib/time';

/** Anything smaller is a time server's nudge, or the two clocks' rounding. */
const LEAST_JUMP_MS = 2 * SECOND;

export interface JumpWatcher {
  isInFront: () => boolean;
  onJump: (jumpMs: number) => void;
}

let watcher: JumpWatcher | undefined;
let last: { lead: number; inFront: boolean } | undefined;
let untoldMs = 0;

function tell(): void {
  const jumpMs = untoldMs;
  untoldMs = 0;
  if (jumpMs !== 0) watcher?.onJump(jumpMs);
}

function compareClocks(wall: number, inFront: boolean): void {
  const lead = wall - performance.now();
  const driftMs = Math.round(lead - (last?.lead ?? lead));
  // The monotonic clock stops while a device sleeps, so a gain counts only if the app never left the front.
  const stayedInFront = inFront && last?.inFront;
  last = { lead, inFront };
  if (driftMs > -LEAST_JUMP_MS && (driftMs < LEAST_JUMP_MS || !stayedInFront)) return;
  untoldMs += driftMs;
  void Promise.resolve().then(tell);
}

/**
 * The app's one source of the time, in epoch milliseconds. After the device's clock jumps, it keeps to the
 * old time until the watcher is told, so that no reading is ever set against instants from before the jump.
 */
export function now(): number {
  const wall = Date.now();
  if (watcher) compareClocks(wall, watcher.isInFront());
  return wall - untoldMs;
}

/** Reports each jump of the device's clock, until the returned function is called. */
export function watchJumps(next: JumpWatcher): () => void {
  [watcher, last] = [next, undefined];
  now();
  return () => (watcher = undefined);
}
