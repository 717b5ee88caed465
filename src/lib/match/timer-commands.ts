import { withEvents } from './document';
import { editEvent, record } from './event-commands';
import { timersAt, type LiveTimer } from './timers';
import type { Command, EventType, MatchDoc } from './types';

/** Adds time to, or takes it from, each timer; `shiftFor` answers 0 for those that stay as they are. */
export function shiftTimers(doc: MatchDoc, now: number, shiftFor: (timer: LiveTimer) => number): MatchDoc {
  const shifted = timersAt(doc, now).flatMap((timer) => {
    const shift = shiftFor(timer);
    return shift === 0 ? [] : { ...timer.event, timerShiftMs: (timer.event.timerShiftMs ?? 0) + shift };
  });
  return withEvents(doc, shifted);
}

function onTimer(eventId: string, change: (timer: LiveTimer) => Command): Command {
  return (doc, now) => {
    const timer = timersAt(doc, now).find((candidate) => candidate.event.id === eventId);
    return timer && timer.state !== 'cleared' ? change(timer)(doc, now) : doc;
  };
}

function logEnd({ event }: LiveTimer, type: EventType): Command {
  return record({ type, team: event.team, playerNumber: event.playerNumber, endsEventId: event.id });
}

export function setTimerLeft(eventId: string, leftMs: number): Command {
  return (doc, now) =>
    shiftTimers(doc, now, (timer) => (timer.event.id === eventId ? leftMs - timer.leftMs : 0));
}

/** Puts away an expired chip. Nothing is logged, so Undo still means the last action. */
export function dismissTimer(eventId: string): Command {
  return onTimer(
    eventId,
    ({ event }) =>
      (doc) =>
        withEvents(doc, [{ ...event, timerDismissed: true }]),
  );
}

/** The player is back. After a full sin-bin they have counted as back since it expired. */
export function markReturned(eventId: string): Command {
  return onTimer(eventId, (timer) => {
    const { team, playerNumber, numberOn } = timer.event;
    if (timer.kind === 'hia') return logEnd(timer, 'hiaReturn');
    if (timer.kind === 'blood')
      return record({
        type: 'sub',
        team,
        playerNumber: numberOn,
        numberOn: playerNumber,
        reason: 'swapBack',
      });
    return timer.kind === 'sinBin' && timer.state !== 'expired'
      ? logEnd(timer, 'binReturn')
      : dismissTimer(eventId);
  });
}

/** The player stays off after an assessment or a blood injury, and any cover becomes permanent. */
export function markNotReturned(eventId: string): Command {
  return onTimer(eventId, (timer) =>
    timer.kind === 'blood' ? editEvent(eventId, { reason: 'injury' }) : logEnd(timer, 'hiaOut'),
  );
}
