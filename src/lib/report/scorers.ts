import { EVENT_KINDS } from '../match/event-types';
import { kickAfter } from '../match/kicks';
import { minuteText } from '../match/periods';
import { perTeam } from '../match/sheets';
import type { MatchDoc, MatchEvent, PerTeam, Team } from '../match/types';
import { playerText } from '../match/wording';
import { pressName } from './press-name';

const LISTED_TYPES = ['try', 'conversion', 'penalty', 'dropGoal', 'yellow', 'red'] as const;
export type ListedType = (typeof LISTED_TYPES)[number];

/** Each team has one entry a player: "Ellis 27′, 40+2′", or "Jones 3/3" for conversions. */
export interface ScorerLine extends PerTeam<string[]> {
  type: ListedType;
}

/** What stands between the two teams' entries. Cards have their picture instead. */
export const LINE_HEADS: Partial<Record<ListedType, string>> = {
  try: 'Tries',
  conversion: 'Con',
  penalty: 'Pen',
  dropGoal: 'Drop',
};

/** Whom an entry is for: a number, the referee's award, or nobody yet. */
type Credit = number | 'penaltyTry' | undefined;

function eventsOf(doc: MatchDoc, type: ListedType): MatchEvent[] {
  if (type === 'try') return doc.events.filter((event) => event.type === type || event.type === 'penaltyTry');
  // A miss counts against conversions only when it follows a try.
  const attempts = new Set(type === 'conversion' ? doc.events.map((event) => kickAfter(doc, event)) : []);
  return doc.events.filter((event) => event.type === type || attempts.has(event));
}

function entriesOf(doc: MatchDoc, team: Team, type: ListedType, events: MatchEvent[]): string[] {
  const credited = new Map<Credit, MatchEvent[]>();
  for (const event of events) {
    const credit = event.type === 'penaltyTry' ? event.type : event.playerNumber;
    if (event.team !== team) continue;
    if (!credited.has(credit)) credited.set(credit, []);
    credited.get(credit)?.push(event);
  }
  return [...credited].map(([credit, own]) => {
    const detail =
      type === 'conversion'
        ? `${own.filter((event) => event.type === type).length}/${own.length}`
        : own.map((event) => minuteText(doc.match, event)).join(', ');
    if (credit === undefined) return credited.size > 1 ? `Unnamed ${detail}` : detail;
    if (credit === 'penaltyTry') return `${EVENT_KINDS[credit].label} ${detail}`;
    const name = pressName(doc, team, credit);
    // Brackets keep a shirt number apart from the minute after it.
    return name ? `${name} ${detail}` : `${playerText(doc, team, credit)} (${detail})`;
  });
}

/** Scorers and cards as a newspaper lists them, in order of first mention. Empty lines are left out. */
export function scorerLines(doc: MatchDoc, only?: ReadonlySet<MatchEvent>): ScorerLine[] {
  return LISTED_TYPES.flatMap((type) => {
    const events = eventsOf(doc, type).filter((event) => !only || only.has(event));
    return events.length > 0 ? { type, ...perTeam((team) => entriesOf(doc, team, type, events)) } : [];
  });
}

/** One team's lines as text: "Tries: O’Hara 6′, Wu 58′". */
export function scorerTexts(lines: readonly ScorerLine[], team: Team): string[] {
  return lines
    .filter((line) => line[team].length > 0)
    .map((line) => `${EVENT_KINDS[line.type].plural}: ${line[team].join(', ')}`);
}
