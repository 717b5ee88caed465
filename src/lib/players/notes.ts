import { STAT_TYPES } from '@/constants/formats';

import { playedMs, playedSoFarMs } from '../match/clock';
import { EVENT_KINDS } from '../match/event-types';
import { stretchOf } from '../match/field';
import { minuteText, periodsUpTo } from '../match/periods';
import { playerEvents, type PlayerStats } from '../match/player-stats';
import { type Spell, spellsOf } from '../match/spells';
import { countOf } from '../match/tally';
import type { MatchDoc, MatchEvent, Team } from '../match/types';
import { eventLabel, STATE_LABELS } from '../match/wording';
import { counted } from '../numbers';

/** A few words on something that a player did, or that happened to them. */
export interface PlayerNote {
  key: string;
  text: string;
  mark?: 'yellow' | 'red' | 'medical' | 'on' | 'off';
  /** The event whose timer may still be running. */
  timerOf?: string;
}

const COUNTED_TYPES = ['dropGoal', ...STAT_TYPES] as const;

function minuteAfter(doc: MatchDoc, played: number): string {
  const moments = periodsUpTo(doc.match.period).map((period) => ({
    period,
    clockMs: played - playedMs(doc, { period, clockMs: 0 }),
  }));
  return minuteText(
    doc.match,
    moments.findLast(({ clockMs }) => clockMs >= 0) ?? { period: 'h1', clockMs: 0 },
  );
}

function outcome(doc: MatchDoc, spell: Spell | undefined, now: number): string {
  if (!spell) return '';
  const { to } = stretchOf(doc, spell);
  const served = spell.kind === 'sinBin' && to === spell.dueMs && to <= playedSoFarMs(doc, now);
  if (spell.backBy || served) return `, back ${minuteAfter(doc, to)}`;
  return spell.kind === 'hia' && spell.clearedBy ? ', stays off' : '';
}

function subNote(event: MatchEvent, number: number, minute: string): Pick<PlayerNote, 'text' | 'mark'> {
  const on = event.numberOn === number;
  const other = on ? event.playerNumber : event.numberOn;
  const cover = on && (event.reason === 'hia' || event.reason === 'blood');
  const what = cover ? eventLabel(event) : on ? 'On' : 'Off';
  return {
    mark: on ? 'on' : 'off',
    text: other === undefined ? `${what} ${minute}` : `${what} ${minute} for ${other}`,
  };
}

function eventNote(
  doc: MatchDoc,
  player: PlayerStats,
  event: MatchEvent,
  now: number,
): PlayerNote | undefined {
  const { group } = EVENT_KINDS[event.type];
  // Rolling substitutions are many, and the timeline has them all.
  if (group !== 'card' && event !== player.lastSub) return undefined;
  const minute = minuteText(doc.match, event);
  const spell = spellsOf(doc).find((candidate) => candidate.event === event);
  const note = { key: event.id, timerOf: spell && !spell.clearedBy ? event.id : undefined };
  if (event.type === 'sub') return { ...note, ...subNote(event, player.number, minute) };
  if (event.type === 'red') return { key: event.id, mark: 'red', text: `Sent off ${minute}` };
  if (event.type === 'yellow')
    return { ...note, mark: 'yellow', text: `Sin bin ${minute}${outcome(doc, spell, now)}` };
  if (event.type === 'hia')
    return { ...note, mark: 'medical', text: `HIA ${minute}${outcome(doc, spell, now)}` };
  return undefined;
}

/** Cards, assessments, the latest substitution and attributed stats; failing those, where the player is. */
export function playerNotes(doc: MatchDoc, team: Team, player: PlayerStats, now: number): PlayerNote[] {
  const happened = playerEvents(doc, team, player.number).flatMap(
    (event) => eventNote(doc, player, event, now) ?? [],
  );
  const counts = COUNTED_TYPES.filter((type) => countOf(player, type) > 0).map((type) => ({
    key: type,
    text: counted(countOf(player, type), EVENT_KINDS[type].label, EVENT_KINDS[type].plural).toLowerCase(),
  }));
  const notes = [...happened, ...counts];
  return notes.length > 0 ? notes : [{ key: 'state', text: STATE_LABELS[player.state] }];
}
