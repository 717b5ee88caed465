import { FORMATS } from '@/constants/formats';

import { EVENT_KINDS } from '../match/event-types';
import { perTeam } from '../match/sheets';
import { countOf, tallyOf } from '../match/tally';
import type { EventType, MatchDoc, PerTeam } from '../match/types';
import { DASH } from '../players/figures';

export interface StatLine {
  key: string;
  label: string;
  values: PerTeam<number>;
  texts: PerTeam<string>;
  /** The value that fills a bar. */
  full: number;
}

/** Each rate follows the count of its failures. */
const RATES: Partial<Record<EventType, { label: string; won: EventType }>> = {
  lineoutLost: { label: 'Lineout success', won: 'lineoutWon' },
  scrumLost: { label: 'Scrum success', won: 'scrumWon' },
};

/** The format's stats that either team has on the board. */
export function statLines(doc: MatchDoc): StatLine[] {
  const tally = tallyOf(doc);
  return FORMATS[doc.match.format].stats.flatMap((type) => {
    const lines: StatLine[] = [];
    const values = perTeam((team) => countOf(tally[team], type));
    const full = Math.max(values.home, values.away);
    if (full > 0)
      lines.push({
        key: type,
        label: EVENT_KINDS[type].plural,
        values,
        texts: perTeam((team) => String(values[team])),
        full,
      });

    const rate = RATES[type];
    if (!rate) return lines;
    const taken = perTeam((team) => countOf(tally[team], type, rate.won));
    const percent = perTeam((team) =>
      Math.round((100 * countOf(tally[team], rate.won)) / (taken[team] || 1)),
    );
    const texts = perTeam((team) => (taken[team] > 0 ? `${percent[team]}%` : DASH));
    if (taken.home + taken.away > 0)
      lines.push({ key: `${rate.won}Rate`, label: rate.label, values: percent, texts, full: 100 });
    return lines;
  });
}

/** "Lineouts won: 11 v 9". */
export function statText({ label, texts }: StatLine): string {
  return `${label}: ${texts.home} v ${texts.away}`;
}
