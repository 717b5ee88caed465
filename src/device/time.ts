/** The app's one source of the time, in epoch milliseconds. */
export function now(): number {
  return Date.now();
}
