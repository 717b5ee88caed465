import fc from 'fast-check';

import { setClock } from '@/lib/match/clock-commands';
import { eventIdOf } from '@/lib/match/document';
import {
  editEvent,
  eventsLost,
  lastUndoable,
  record,
  removeEvents,
  restoreEvents,
} from '@/lib/match/event-commands';
import { cancelPeriodStart, endPeriod, resumePeriod, toggleClock } from '@/lib/match/period-commands';
import { playerStats } from '@/lib/match/player-stats';
import { scoreOf } from '@/lib/match/score';
import { markNotReturned, markReturned } from '@/lib/match/timer-commands';
import { timersAt } from '@/lib/match/timers';
import { PERIODS, TEAMS } from '@/lib/match/types';
import { SECOND } from '@/lib/time';
import { decodeMatch, encodeMatch } from '@/store/match-format';

import { playMatch } from '../fixtures/match';
import { simulate } from '../fixtures/slow-model';

const idOf = (event) => eventIdOf('m', event.seq);
const here = (model) => ({ period: model.lengths.length - 1, second: model.lengths.at(-1) });
const choose = (list, pick) => list[pick % list.length];
const moment = ({ period, second }) => ({ period: PERIODS[period], clockMs: second * SECOND });
const add = (model, event) => model.events.push({ seq: model.seq++, ...here(model), ...event });

function earlier(model, { pick, seconds }) {
  const period = pick % model.lengths.length;
  return { period, second: Math.min(seconds, model.lengths[period]) };
}

function remove(game, model, event) {
  if (!event) return;
  game.run(removeEvents([idOf(event)]));
  model.events = model.events.filter((other) => other !== event && other.ends !== event.seq);
}

/** Each step does one thing to the engine and the same thing, in its own way, to the model. */
const STEPS = {
  wait(game, model, { seconds }) {
    game.wait(seconds * SECOND);
    if (model.running) model.lengths[model.lengths.length - 1] += seconds;
  },
  setForward(game, model, { seconds }) {
    if (model.ended) return;
    game.run(setClock((model.lengths[model.lengths.length - 1] += seconds % 90) * SECOND, true));
  },
  toggle(game, model) {
    game.run(toggleClock);
    if (!model.ended) model.running = !model.running;
    else if (game.doc.match.status === 'live') {
      Object.assign(model, {
        ended: false,
        running: true,
        seq: model.seq + 1,
        lengths: [...model.lengths, 0],
      });
    }
  },
  end(game, model) {
    game.run(endPeriod);
    if (model.ended) return;
    model.wasRunning[here(model).period] = model.running;
    Object.assign(model, { ended: true, running: false, seq: model.seq + 1 });
  },
  resume(game, model) {
    game.run(resumePeriod);
    if (model.ended) Object.assign(model, { ended: false, running: model.wasRunning[here(model).period] });
  },
  cancelStart(game, model) {
    if (model.ended || model.lengths.length === 1) return;
    game.run(cancelPeriodStart);
    Object.assign(model, { ended: true, running: false, lengths: model.lengths.slice(0, -1) });
    for (const event of model.events)
      if (event.period === model.lengths.length) Object.assign(event, here(model));
  },
  log(game, model, { team, type, number }) {
    game.log(team, type, number);
    add(model, { team, type, number: type === 'penaltyTry' ? undefined : number });
  },
  logMissed(game, model, step) {
    const { team, type, number } = step;
    game.run(record({ team, type, playerNumber: number }, moment(earlier(model, step))));
    add(model, { team, type, number: type === 'penaltyTry' ? undefined : number, ...earlier(model, step) });
  },
  sub(game, model, { team, number = 12, on }) {
    if (number === on) return;
    game.log(team, 'sub', number, { numberOn: on });
    add(model, { team, type: 'sub', number, on });
  },
  edit(game, model, step) {
    const plain = model.events.filter(
      (event) => !event.ends && !event.on && !model.events.some(({ ends }) => ends === event.seq),
    );
    const event = choose(plain, step.pick);
    if (!event) return;
    const { team, type, number } = step;
    game.run(editEvent(idOf(event), { team, type, playerNumber: number, ...moment(earlier(model, step)) }));
    const dismissed = event.dismissed && type === event.type;
    Object.assign(
      event,
      { team, type, dismissed, number: type === 'penaltyTry' ? undefined : number },
      earlier(model, step),
    );
  },
  undo(game, model) {
    const last = model.events.at(-1);
    expect(lastUndoable(game.doc)?.seq).toBe(last?.seq);
    remove(game, model, last);
  },
  delete: (game, model, { pick }) => remove(game, model, choose(model.events, pick)),
  answer(game, model, { pick, seconds }) {
    const chip = choose(simulate(model.lengths, model.events).chips, pick);
    if (!chip) return;
    const staysOff = chip.type === 'hia' && seconds % 2 === 0;
    game.run((staysOff ? markNotReturned : markReturned)(idOf(chip)));
    if (chip.type === 'yellow' && chip.left <= 0)
      model.events.find(({ seq }) => seq === chip.seq).dismissed = true;
    else add(model, { team: chip.team, type: staysOff ? 'hiaOut' : 'back', ends: chip.seq });
  },
  kill(game) {
    const reopened = decodeMatch(encodeMatch(game.doc));
    expect(reopened).toEqual(game.doc);
    game.doc = reopened;
  },
};

const shirt = fc.integer({ min: 13, max: 18 });
const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'wait', 'wait', 'wait', 'log', 'log', 'log', 'sub', 'toggle'),
  team: fc.constantFrom(...TEAMS),
  type: fc.constantFrom(
    'try',
    'conversion',
    'penalty',
    'dropGoal',
    'penaltyTry',
    'yellow',
    'yellow',
    'red',
    'hia',
    'knockOn',
  ),
  number: fc.option(shirt, { nil: undefined }),
  on: shirt,
  seconds: fc.integer({ min: 0, max: 500 }),
  pick: fc.nat(99),
});
const longMatch = fc.array(anyStep, { minLength: 20, maxLength: 160, size: 'max' });

function playOut(steps) {
  const game = playMatch({ etEnabled: true });
  const model = { lengths: [0], events: [], seq: 2, running: true, ended: false, wasRunning: [] };
  for (const step of steps) STEPS[step.name](game, model, step);
  return { game, model };
}

const check = (...args) => fc.assert(fc.property(...args), { seed: 1823, numRuns: 40 });

test('score, timers and minutes agree with a second-by-second model', () => {
  check(longMatch, (steps) => {
    const { game, model } = playOut(steps);
    const { score, chips, minutesOf } = simulate(model.lengths, model.events);
    expect(scoreOf(game.doc)).toEqual(score);
    expect(
      timersAt(game.doc, game.now)
        .filter(({ state }) => state !== 'cleared')
        .map(({ event, leftMs }) => [event.seq, leftMs / SECOND]),
    ).toEqual(chips.map(({ seq, left }) => [seq, left]));
    for (const team of TEAMS) {
      const players = playerStats(game.doc, team, game.now);
      expect(players.map(({ minutes }) => minutes)).toEqual(
        players.map(({ number }) => minutesOf(team, number)),
      );
      expect(score[team]).toBe(
        game.doc.events.filter((event) => event.team === team).reduce((sum, { points }) => sum + points, 0),
      );
    }
  });
});

test('an action and then Undo changes nothing but the next seq', () => {
  check(longMatch, anyStep, (steps, { team, type, number }) => {
    const { game } = playOut(steps);
    const before = game.doc;
    game.log(team, type, number);
    game.run(removeEvents([lastUndoable(game.doc).id]));
    expect(game.doc).toEqual({ ...before, match: { ...before.match, nextSeq: before.match.nextSeq + 1 } });
  });
});

test('Restore takes back any edit or deletion', () => {
  check(longMatch, anyStep, fc.boolean(), (steps, { team, type, number, pick, seconds }, deleting) => {
    const { game } = playOut(steps);
    const before = game.doc;
    const { id } = choose(before.events, pick);
    game.run(
      deleting
        ? removeEvents([id])
        : editEvent(id, { team, type, playerNumber: number, clockMs: seconds * SECOND }),
    );
    expect(game.run(restoreEvents(eventsLost(before, game.doc))).doc).toEqual(before);
  });
});
