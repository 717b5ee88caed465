export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export function isoOf(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** "7:05" or "112:40": whole seconds run. Minutes never wrap, as they do in dayjs's `mm:ss`. */
export function spanText(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Rounds up, so that 0:00 shows only at the end. */
export function countdownText(ms: number): string {
  return spanText(Math.ceil(ms / SECOND) * SECOND);
}
