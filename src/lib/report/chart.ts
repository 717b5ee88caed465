import { periodRunMs, playedSoFarMs, playedWithinMs } from '../match/clock';
import { stretchOf } from '../match/field';
import { isExtraTime, periodLengthMs, periodOffsetMs, periodsUpTo } from '../match/periods';
import { runningScore, scoreOf } from '../match/score';
import { perTeam } from '../match/sheets';
import { spellsOf } from '../match/spells';
import type { MatchDoc, PerTeam, Team } from '../match/types';
import { MINUTE } from '../time';

/** The score through a match. Each `x` and `y` runs from 0 to 1. */
export interface Chart {
  /** Where each team's score stepped up. */
  steps: PerTeam<{ x: number; y: number }[]>;
  /** How far the match has got. */
  reached: number;
  bins: { team: Team; from: number; to: number }[];
  ticks: { x: number; label: string; ruled: boolean }[];
}

/** Each period is as wide as it ran; one still to be finished gets its full length. */
function timeAxis(doc: MatchDoc, now: number): { totalMs: number; ticks: Chart['ticks'] } {
  const { match } = doc;
  const reached = periodsUpTo(match.period);
  const playing = match.status === 'live' || match.status === 'setup' || match.abandoned;
  const periods = isExtraTime(match.period) ? reached : periodsUpTo('h2');
  const minute = (ms: number): string => `${Math.round(ms / MINUTE)}′`;
  const ticks = [{ x: 0, label: minute(0), ruled: false }];
  let at = 0;
  for (const period of periods) {
    const length = periodLengthMs(match, period);
    const offset = periodOffsetMs(match, period);
    const open = !reached.includes(period) || (playing && period === match.period);
    const width = Math.max(periodRunMs(doc, period, now), open ? length : 0);
    if (!isExtraTime(period) && width >= length)
      ticks.push({ x: at + length / 2, label: minute(offset + length / 2), ruled: false });
    if (period === periods.at(-1))
      ticks.push({
        x: at + Math.min(width, length),
        label: minute(offset + Math.min(width, length)),
        ruled: false,
      });
    else if (!isExtraTime(period))
      ticks.push({ x: at + width, label: period === 'h1' ? 'HT' : 'FT', ruled: true });
    at += width;
  }
  return { totalMs: Math.max(at, 1), ticks };
}

const LABEL_ROOM = 0.09;

export function chartOf(doc: MatchDoc, now: number): Chart {
  const { totalMs, ticks } = timeAxis(doc, now);
  const played = playedSoFarMs(doc, now);
  const xOf = (ms: number): number => Math.min(ms, played) / totalMs;
  const top = Math.max(1, ...Object.values(scoreOf(doc)));
  const scores = runningScore(doc).filter(({ event }) => event.points > 0);
  return {
    steps: perTeam((team) =>
      scores
        .filter(({ event }) => event.team === team)
        .map(({ event, score }) => ({ x: xOf(playedWithinMs(doc, event)), y: score[team] / top })),
    ),
    reached: xOf(played),
    bins: spellsOf(doc)
      .filter((spell) => spell.kind === 'sinBin')
      .map((spell) => ({
        team: spell.event.team,
        from: xOf(stretchOf(doc, spell).from),
        to: xOf(stretchOf(doc, spell).to),
      }))
      .filter(({ from, to }) => to > from),
    ticks: ticks
      .map((tick) => ({ ...tick, x: tick.x / totalMs }))
      .filter((tick, index, all) => tick.x - (all[index - 1]?.x ?? -1) > LABEL_ROOM),
  };
}
