import { momentAt, periodRunMs } from '../match/clock';
import { DIFFER_RULE, editEvent, type Entry, inTurn } from '../match/event-commands';
import type { TeamEvent } from '../match/event-types';
import { earnsConversion, kickAfter } from '../match/kicks';
import { momentText, periodOffsetMs, periodsUpTo } from '../match/periods';
import type { Command, MatchDoc, MatchEvent, Moment, Period } from '../match/types';

/** An event while it is being added or edited. */
export type Draft = Omit<Entry, 'endsEventId'> & Moment;

export function blankDraft(doc: MatchDoc, now: number): Draft {
  return { type: 'try', team: 'home', ...momentAt(doc.match, now) };
}

export function draftOf({
  type,
  team,
  playerNumber,
  numberOn,
  reason,
  longRange,
  period,
  clockMs,
}: TeamEvent): Draft {
  return { type, team, playerNumber, numberOn, reason, longRange, period, clockMs };
}

export function numbersProblem({ type, playerNumber, numberOn }: Draft): string | undefined {
  if (type !== 'sub') return undefined;
  if (playerNumber === undefined || numberOn === undefined) return 'Choose who went off and who came on';
  return playerNumber === numberOn ? DIFFER_RULE : undefined;
}

/**
 * The moment at which a clock counting up read `shownMs`, if it has. 41:00 comes twice when the first half
 * overruns, and `preferred` settles which is meant.
 */
export function momentShown(
  doc: MatchDoc,
  shownMs: number,
  preferred: Period,
  now: number,
): Moment | undefined {
  return [preferred, ...periodsUpTo(doc.match.period)]
    .map((period) => ({ period, clockMs: shownMs - periodOffsetMs(doc.match, period) }))
    .find(({ period, clockMs }) => clockMs >= 0 && clockMs <= periodRunMs(doc, period, now));
}

export function notReachedText(doc: MatchDoc, now: number): string {
  return `The clock has not shown that time. It is at ${momentText(doc.match, momentAt(doc.match, now))}.`;
}

function differs(event: TeamEvent, draft: Draft, fields: readonly (keyof Draft)[]): boolean {
  return fields.some((field) => event[field] !== draft[field]);
}

/** The kick that would be left behind by moving a try to another team or time. */
export function strandedKick(doc: MatchDoc, event: TeamEvent, draft: Draft): MatchEvent | undefined {
  const moved = differs(event, draft, ['team', 'period', 'clockMs']);
  return moved && earnsConversion(doc.match.rules, draft.type) ? kickAfter(doc, event) : undefined;
}

/** Makes `event` what the draft says. A `kick` goes with it, and stays as far behind it as it was. */
export function applyDraft(event: TeamEvent, draft: Draft, kick?: MatchEvent): Command {
  const { team, period, clockMs } = draft;
  const edits = differs(event, draft, Object.keys(draft) as (keyof Draft)[])
    ? [editEvent(event.id, draft)]
    : [];
  if (kick) edits.push(editEvent(kick.id, { team, period, clockMs: clockMs + kick.clockMs - event.clockMs }));
  return inTurn(edits);
}
