import { EVENT_KINDS, type EventGlyph } from '../match/event-types';
import { minuteText } from '../match/periods';
import { perTeam } from '../match/sheets';
import type { PerTeam } from '../match/types';
import { eventLabel } from '../match/wording';
import { whoOf } from '../report/event-line';
import { LINE_HEADS, scorerLines } from '../report/scorers';
import { hasNoNews, NOTHING_NEW, type Bulletin } from './bulletin';

/** More news than this is summed up by scorer, not told event by event. */
const MOST_EVENTS = 6;

export interface CardLine extends PerTeam<string[]> {
  /** Absent where the glyph says it. */
  head?: string;
  glyph: EventGlyph;
}

/** What the image card says under the score. */
export function cardContent(bulletin: Bulletin): { lines: CardLine[]; notes: string[] } {
  const { doc, scope, events, items, corrections } = bulletin;
  const entered = items.map(({ event }) => event).filter((event) => event.team);
  const lines =
    scope === 'since' && entered.length <= MOST_EVENTS
      ? entered.map((event) => ({
          type: event.type,
          head: minuteText(doc.match, event),
          ...perTeam((team) =>
            team === event.team ? [eventLabel(event), whoOf(doc, event)].filter(Boolean) : [],
          ),
        }))
      : scorerLines(doc, events).map((line) => ({ ...line, head: LINE_HEADS[line.type] }));
  return {
    lines: lines.map((line) => ({ ...line, glyph: EVENT_KINDS[line.type].glyph })),
    notes: hasNoNews(bulletin) ? [NOTHING_NEW] : corrections,
  };
}
