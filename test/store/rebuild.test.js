import fc from 'fast-check';

import { rowOf } from '@/lib/history/row';
import { elapsedMs } from '@/lib/match/clock';
import { EVENT_KINDS } from '@/lib/match/event-types';
import { EVENT_TYPES, SUB_REASONS, TEAMS } from '@/lib/match/types';
import { MINUTE } from '@/lib/time';

import { disk, wipeDisk } from '../fakes/storage';
import { launchApp, pass, settle } from './app';

const entry = fc.record({
  type: fc.constantFrom(...EVENT_TYPES.filter((type) => EVENT_KINDS[type].group !== 'period')),
  team: fc.constantFrom(...TEAMS),
  playerNumber: fc.option(fc.integer({ min: 1, max: 15 }), { nil: undefined }),
  numberOn: fc.integer({ min: 16, max: 99 }),
  reason: fc.constantFrom(...SUB_REASONS),
  longRange: fc.boolean(),
});

const anEvent = (app, id, pick) => {
  const { events } = app.loadedMatch(id);
  return events[pick % events.length]?.id ?? 'none';
};
const plain = (name) => (app, id) => app.runCommand(id, app[name]);

const STEPS = {
  record: (app, id, { entry }) => app.runCommand(id, app.record(entry)),
  edit: (app, id, { entry, pick }) => app.runCommand(id, app.editEvent(anEvent(app, id, pick), entry)),
  remove: (app, id, { pick }) => app.runCommand(id, app.removeEvents([anEvent(app, id, pick)])),
  return: (app, id, { pick }) => app.runCommand(id, app.markReturned(anEvent(app, id, pick))),
  setClock: (app, id, { ms }) => app.runCommand(id, app.setClock(ms, false)),
  name: (app, id, { name }) =>
    app.runCommand(id, app.setSheets({ home: [{ number: 10, name, starter: true }], away: [{ number: 1 }] })),
  undo: (app, id) => app.undoLast(id),
  redo: (app, id) => app.redoLast(id),
  toggleClock: plain('toggleClock'),
  endPeriod: plain('endPeriod'),
  resumePeriod: plain('resumePeriod'),
  abandonMatch: plain('abandonMatch'),
  reopenMatch: plain('reopenMatch'),
};

const steps = fc.array(
  fc.record({
    kind: fc.oneof(fc.constantFrom('record', 'toggleClock'), fc.constantFrom(...Object.keys(STEPS))),
    entry,
    pick: fc.nat(),
    ms: fc.nat(12 * MINUTE),
    name: fc.string({ unit: 'binary' }),
  }),
  { minLength: 15, maxLength: 25 },
);

test('a match rebuilt from storage after any step equals the one in memory', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      wipeDisk();
      let app = await launchApp();
      const id = await app.play();
      for (const step of script) {
        pass(step.ms);
        STEPS[step.kind](app, id, step);
        await settle();
        const { rows, docs } = app.state();
        app = await launchApp();
        expect(app.state().rows).toEqual(rows);
        expect(await app.openMatch(id)).toEqual(docs[id]);
      }
    }),
    { seed: 2027, numRuns: 12, endOnFailure: true },
  ));

test('wherever a kill falls, Home agrees with the matches', async () => {
  let app = await launchApp();
  const homeTry = { type: 'try', team: 'home' };
  const corrected = await app.play(app.record(homeTry), app.abandonMatch);
  const deleted = await app.play(app.abandonMatch);

  const killPoints = [];
  disk.before = () => void killPoints.push(new Map(disk.data));
  app = await launchApp();
  await app.openMatch(corrected);
  for (const command of [app.record(homeTry), app.reopenMatch, app.record(homeTry), app.finishMatch]) {
    app.runCommand(corrected, command);
    await settle();
  }
  app.deleteMatch(deleted);
  await settle();
  await launchApp();
  disk.before = undefined;

  const scores = new Set();
  for (const data of killPoints) {
    disk.data = data;
    app = await launchApp();
    const { rows } = app.state();
    expect(rows).toHaveLength([...data.keys()].filter((key) => key.startsWith('match:')).length);
    for (const row of rows) expect(rowOf(await app.openMatch(row.id))).toEqual(row);
    scores.add(rows.find((row) => row.id === corrected).score.home);
  }
  expect([...scores]).toEqual([5, 10, 15]);
});

test('the clock runs on while the app is dead', async () => {
  const before = await launchApp();
  const id = await before.play(before.toggleClock);
  pass(5 * MINUTE);
  const app = await launchApp();
  expect(elapsedMs(app.loadedMatch(id).match, Date.now())).toBe(5 * MINUTE);
});

test('a device clock put back while the app is dead does not run the match backwards', async () => {
  const before = await launchApp();
  const id = await before.play(before.toggleClock);
  pass(12 * MINUTE);
  before.runCommand(id, before.record({ type: 'try', team: 'home' }));
  await settle();
  pass(-60 * MINUTE);
  const app = await launchApp();
  pass(MINUTE);
  expect(elapsedMs(app.loadedMatch(id).match, Date.now())).toBe(13 * MINUTE);
});

test('the stored document holds its version and its timers', async () => {
  const app = await launchApp();
  const id = await app.play(app.toggleClock, app.record({ type: 'yellow', team: 'away', playerNumber: 6 }));
  expect(JSON.parse(disk.data.get(`match:${id}`))).toMatchObject({
    version: 1,
    timers: [{ kind: 'sinBin', durationMs: 600000, remainingMs: 600000, state: 'running' }],
  });
});
