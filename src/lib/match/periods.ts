import { MINUTE, spanText } from '../time';
import { PERIODS, type MatchSetup, type Moment, type Period } from './types';

type Lengths = Pick<MatchSetup, 'durationMin' | 'etHalfMin'>;

export const PERIOD_LABELS: Record<Period, string> = { h1: '1H', h2: '2H', et1: 'ET1', et2: 'ET2' };
export const PERIOD_NAMES: Record<Period, string> = {
  h1: 'First half',
  h2: 'Second half',
  et1: 'First half of extra time',
  et2: 'Second half of extra time',
};

export function isExtraTime(period: Period): boolean {
  return period === 'et1' || period === 'et2';
}

export function periodsUpTo(period: Period): Period[] {
  return PERIODS.slice(0, PERIODS.indexOf(period) + 1);
}

/** The period's length without added time. */
export function periodLengthMs(match: Lengths, period: Period): number {
  return (isExtraTime(period) ? match.etHalfMin : match.durationMin / 2) * MINUTE;
}

/** What a clock counting up reads as the period starts, whatever the earlier ones overran. */
export function periodOffsetMs(match: Lengths, period: Period): number {
  return periodsUpTo(period)
    .slice(0, -1)
    .reduce((sum, earlier) => sum + periodLengthMs(match, earlier), 0);
}

/** "47:40": a moment on a clock that counts up. */
export function momentText(match: Lengths, { period, clockMs }: Moment): string {
  return spanText(periodOffsetMs(match, period) + clockMs).padStart(5, '0');
}

/** The minute in progress: 12:10 is "13′", and 41:37 in the first half is "40+2′". */
export function minuteText(match: Lengths, { period, clockMs }: Moment): string {
  const offset = periodOffsetMs(match, period);
  const length = periodLengthMs(match, period);
  const last = Math.ceil((offset + length) / MINUTE);
  if (clockMs > length) return `${last}+${Math.floor((clockMs - length) / MINUTE) + 1}′`;
  return `${Math.min(last, Math.floor((offset + clockMs) / MINUTE) + 1)}′`;
}
