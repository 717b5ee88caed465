import { memoByRef } from '../memo';
import { playedSoFarMs, playedWithinMs } from './clock';
import { stoppagesIn, type TeamEvent } from './event-types';
import { perTeam, sheetsOf, startersOf } from './sheets';
import { spellsOf, type Spell } from './spells';
import { tallyOf } from './tally';
import type { MatchDoc, MatchEvent, Team } from './types';

export type PlayerState = 'bench' | 'on' | 'replaced' | 'binned' | 'sentOff' | 'assessed';

/** A stretch of playing time since kick-off. `to` is Infinity while it has no end. */
export interface Stretch {
  from: number;
  to: number;
}

/** Time for which a player is kept off, whether or not they hold a place in the team. */
interface Absence extends Stretch {
  state: PlayerState;
  /** An event has ended it, even if the clock has since been set back before that event. */
  over: boolean;
}

export interface Career {
  started: boolean;
  /** When the player held a place in the team. */
  places: Stretch[];
  absences: Absence[];
  /** The latest substitution that names the player. */
  lastSub?: MatchEvent;
}

/** When a sin-bin or an assessment keeps its player off. */
export function stretchOf(doc: MatchDoc, spell: Spell): Stretch {
  const ender = spell.kind === 'sinBin' ? spell.clearedBy : spell.backBy;
  const due = spell.kind === 'sinBin' && spell.durationMs > 0 ? spell.dueMs : Infinity;
  return {
    from: playedWithinMs(doc, spell.event),
    to: Math.min(due, ender ? playedWithinMs(doc, ender) : Infinity),
  };
}

function absenceOf(doc: MatchDoc, spell: Spell): Absence {
  const stretch = stretchOf(doc, spell);
  if (spell.kind === 'sinBin') return { ...stretch, state: 'binned', over: !!spell.clearedBy };
  return { ...stretch, state: spell.clearedBy ? 'replaced' : 'assessed', over: !!spell.backBy };
}

function openPlace(career: Career): Stretch | undefined {
  const last = career.places.at(-1);
  return last?.to === Infinity ? last : undefined;
}

interface TeamCareers {
  players: Map<number, Career>;
  /** Cards and assessments with no number yet: each still leaves the team one short. */
  unnumbered: Absence[];
}

function startingCareers(doc: MatchDoc, team: Team): TeamCareers {
  const sheet = sheetsOf(doc)[team];
  const starters = startersOf(sheet, doc.match.rules.onField);
  const numbers = new Set([...sheet.map((row) => row.number), ...tallyOf(doc)[team].players.keys()]);
  const careers = [...numbers]
    .sort((a, b) => a - b)
    .map((number): [number, Career] => {
      const started = starters.includes(number);
      return [number, { started, places: started ? [{ from: 0, to: Infinity }] : [], absences: [] }];
    });
  return { players: new Map(careers), unnumbered: [] };
}

function substitute(players: Map<number | undefined, Career>, event: MatchEvent, at: number): void {
  const off = players.get(event.playerNumber);
  const on = players.get(event.numberOn);
  const place = off && openPlace(off);
  if (place) place.to = at;
  if (on && !openPlace(on)) on.places.push({ from: at, to: Infinity });
  for (const career of [off, on]) if (career) career.lastSub = event;
}

/** Each player's comings and goings, for every number on the sheet or in the log. */
export const careersOf = memoByRef((doc: MatchDoc) => {
  const teams = perTeam((team) => startingCareers(doc, team));
  const keepOff = ({ team, playerNumber }: TeamEvent, absence: Absence): void => {
    const career = playerNumber === undefined ? undefined : teams[team].players.get(playerNumber);
    (career?.absences ?? teams[team].unnumbered).push(absence);
  };

  for (const spell of spellsOf(doc)) {
    if (spell.kind === 'sinBin' || spell.kind === 'hia') keepOff(spell.event, absenceOf(doc, spell));
  }
  for (const event of stoppagesIn(doc.events)) {
    if (!event.team) continue;
    if (event.type === 'sub') substitute(teams[event.team].players, event, playedWithinMs(doc, event));
    // Pushed after every spell, so that a red card outranks them.
    if (event.type === 'red') {
      keepOff(event as TeamEvent, {
        from: playedWithinMs(doc, event),
        to: Infinity,
        state: 'sentOff',
        over: false,
      });
    }
  }
  return teams;
});

export interface FieldPlayer extends Pick<Career, 'started' | 'lastSub'> {
  number: number;
  state: PlayerState;
  /** Holds a place in the team, though perhaps in the bin, sent off or being assessed. */
  inTeam: boolean;
}

export interface TeamField {
  /** In number order. */
  players: FieldPlayer[];
  onField: number;
}

export function fieldAt(doc: MatchDoc, team: Team, now: number): TeamField {
  const played = playedSoFarMs(doc, now);
  const holds = (absence: Absence): boolean => !absence.over && absence.to > played;
  const careers = careersOf(doc)[team];
  const players = [...careers.players].map(([number, career]): FieldPlayer => {
    const inTeam = !!openPlace(career);
    const waiting = career.places.length > 0 ? 'replaced' : 'bench';
    const state = career.absences.findLast(holds)?.state ?? (inTeam ? 'on' : waiting);
    return { number, state, inTeam, started: career.started, lastSub: career.lastSub };
  });
  const named = players.filter((player) => player.state === 'on').length;
  return { players, onField: Math.max(0, named - careers.unnumbered.filter(holds).length) };
}
