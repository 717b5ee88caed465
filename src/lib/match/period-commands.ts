import { isoOf } from '../time';
import { momentAt } from './clock';
import { pauseClock, startClock } from './clock-commands';
import { withEvents, withMatch, withNewEvent, withoutEvents } from './document';
import { isPeriodEnd, isTeamEvent } from './event-types';
import { isDecided, needsExtraTime, upcomingPeriod } from './phase';
import { PERIODS, type MatchDoc, type MatchEvent, type Period, type Status } from './types';

function endOf(doc: MatchDoc, period: Period | undefined): MatchEvent | undefined {
  return doc.events.findLast((event) => event.period === period && isPeriodEnd(event));
}

function statusAfterPeriod(doc: MatchDoc): Status {
  if (doc.match.period === 'h1') return 'halfTime';
  if (doc.match.period === 'et1' && !isDecided(doc)) return 'etBreak';
  return needsExtraTime(doc) ? 'fullTime' : 'finished';
}

/** Kicks off the match, the second half or a half of extra time. */
export function startPeriod(doc: MatchDoc, now: number): MatchDoc {
  const period = upcomingPeriod(doc);
  if (!period) return doc;
  // A scorer who arrives late sets the clock first, and kicks off from there.
  const periodElapsedMs = doc.match.status === 'setup' ? doc.match.periodElapsedMs : 0;
  const live = startClock(withMatch(doc, { status: 'live', period, periodElapsedMs }), now);
  return withNewEvent(live, { type: 'periodStart', period, clockMs: 0, points: 0 }, now);
}

/** The main button: kick off, pause, resume or start the next half. */
export function toggleClock(doc: MatchDoc, now: number): MatchDoc {
  if (doc.match.status !== 'live') return startPeriod(doc, now);
  return doc.match.clockRunning ? pauseClock(doc, now) : startClock(doc, now);
}

export function endPeriod(doc: MatchDoc, now: number): MatchDoc {
  if (doc.match.status !== 'live') return doc;
  const status = statusAfterPeriod(doc);
  const type = status === 'halfTime' || status === 'etBreak' ? 'halfTime' : 'fullTime';
  const ended = withMatch(pauseClock(doc, now), { status, clockStoppedAt: isoOf(now) });
  return withNewEvent(
    ended,
    { type, ...momentAt(doc.match, now), points: 0, clockWasRunning: doc.match.clockRunning },
    now,
  );
}

/** Closes a match that stands at full time: extra time is declined, or the corrections are done. */
export function finishMatch(doc: MatchDoc): MatchDoc {
  return doc.match.status === 'fullTime' ? withMatch(doc, { status: 'finished' }) : doc;
}

export function abandonMatch(doc: MatchDoc, now: number): MatchDoc {
  return doc.match.status === 'finished'
    ? doc
    : withMatch(pauseClock(doc, now), { status: 'finished', abandoned: true });
}

/** Opens a finished match for corrections. The clock stays stopped. */
export function reopenMatch(doc: MatchDoc): MatchDoc {
  return doc.match.status === 'finished' ? withMatch(doc, { status: 'fullTime' }) : doc;
}

function takeBackAbandon(doc: MatchDoc): MatchDoc {
  const playing = withMatch(doc, { abandoned: false });
  if (endOf(doc, doc.match.period))
    return reopenMatch(withMatch(playing, { status: statusAfterPeriod(playing) }));
  return withMatch(playing, { status: doc.events.every(isTeamEvent) ? 'setup' : 'live' });
}

/** Takes back the end of a period, or an abandonment, with the clock and timers as they stood. */
export function resumePeriod(doc: MatchDoc, now: number): MatchDoc {
  if (doc.match.abandoned) return takeBackAbandon(doc);
  const end = endOf(doc, doc.match.period);
  if (!end) return doc;
  const live = withMatch(
    withoutEvents(doc, (event) => event === end),
    { status: 'live' },
  );
  return end.clockWasRunning ? startClock(live, now) : live;
}

/** Takes back the start of a period. Whatever was entered since moves to the end of the period before. */
export function cancelPeriodStart(doc: MatchDoc, now: number): MatchDoc {
  if (doc.match.status !== 'live') return doc;
  const cancelled = doc.match.period;
  const end = endOf(doc, PERIODS[PERIODS.indexOf(cancelled) - 1]);
  const moment = { period: end?.period ?? cancelled, clockMs: end?.clockMs ?? 0 };
  const entered = doc.events.filter((event) => event.period === cancelled && isTeamEvent(event));
  const moved = withEvents(
    withoutEvents(pauseClock(doc, now), (event) => event.period === cancelled),
    entered.map((event) => ({ ...event, ...moment })),
  );
  const waiting: Record<Period, Status> = { h1: 'setup', h2: 'halfTime', et1: 'fullTime', et2: 'etBreak' };
  return withMatch(moved, {
    status: waiting[cancelled],
    period: moment.period,
    periodElapsedMs: moment.clockMs,
    clockStoppedAt: end?.createdAt,
  });
}
