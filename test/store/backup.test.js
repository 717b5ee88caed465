import { FORMATS } from '@/constants/formats';
import { elapsedMs } from '@/lib/match/clock';
import { activeTimers } from '@/lib/match/timers';
import { MINUTE } from '@/lib/time';

import { filePicker } from '../fakes/files';
import { disk } from '../fakes/storage';
import { failWhen, launchApp, pass, settle } from './app';

const TRY = { type: 'try', team: 'home' };
const ruleSet = (sinBinMin) => ({
  name: 'U15',
  format: 'union15',
  rules: { ...FORMATS.union15.rules, sinBinMin },
});
const lastFile = (app) => app.shareSheet.sent.at(-1).content.text;
const backUp = (app) => app.backUp().then(() => lastFile(app));
const send = (app, id) => app.sendMatch(app.loadedMatch(id)).then(() => lastFile(app));
const scores = (app) =>
  app
    .state()
    .rows.map(({ score }) => `${score.home}-${score.away}`)
    .sort();

/** Launches the app on the device with this storage. */
async function on(data) {
  await settle();
  disk.data = data;
  return launchApp();
}

async function preview(app, text) {
  filePicker.text = text;
  await app.previewRestore();
  return app.useBackupTask.getState();
}

/** Gives what the preview said of each match. */
async function restore(app, text) {
  const { backup, matches, settings } = (await preview(app, text)).preview;
  await app.restore(backup, settings === 'suggested');
  return matches.map((match) => match.fate).sort();
}

test('everything moves to a new phone, and a second restore adds nothing', async () => {
  const old = await launchApp();
  const ids = [await old.play(old.record(TRY), old.abandonMatch), await old.play(old.toggleClock)];
  old.saveRuleSet(ruleSet(7));
  old.changeSettings({ theme: 'dark' });
  const file = await backUp(old);

  let app = await on(new Map());
  await preview(app, file);
  expect(disk.data.size).toBe(0);
  expect(await restore(app, file)).toEqual(['new', 'new']);
  app = await launchApp();
  expect(await restore(app, file)).toEqual(['same', 'same']);
  expect(app.state().rows).toEqual(old.state().rows);
  for (const id of ids) expect(await app.openMatch(id)).toEqual(old.loadedMatch(id));
  expect(app.useRuleSets.getState()).toEqual([ruleSet(7)]);
  expect(app.useSettings.getState().theme).toBe('dark');
});

test('an old backup replaces nothing newer, even after the clock was put back', async () => {
  const app = await launchApp();
  const id = await app.play(app.abandonMatch);
  app.saveRuleSet(ruleSet(7));
  const file = await backUp(app);
  pass(-60 * MINUTE);
  app.runCommand(id, app.record(TRY));
  app.saveRuleSet(ruleSet(6));
  app.changeSettings({ durationMin: 70 });

  expect([...(await restore(app, file)), ...(await restore(app, file))]).toEqual(['behind', 'behind']);
  expect(scores(app)).toEqual(['5-0']);
  expect(app.useRuleSets.getState()).toEqual([ruleSet(6), { ...ruleSet(7), name: 'U15 2' }]);
  expect(app.useSettings.getState().durationMin).toBe(70);
});

describe('a match handed over in play', () => {
  async function handOver(clockGapMs) {
    const first = await launchApp();
    const id = await first.play(
      first.toggleClock,
      first.record({ type: 'yellow', team: 'away', playerNumber: 6 }),
    );
    pass(3 * MINUTE);
    const [file, firstPhone] = [await send(first, id), disk.data];
    pass(clockGapMs);
    const second = await on(new Map());
    await restore(second, file);
    return { id, second, firstPhone };
  }

  test.each([
    ['carries on', MINUTE, 5],
    ['carries on where the clock is behind', -60 * MINUTE, 4],
  ])('%s', async (_, clockGapMs, minutes) => {
    const { id, second } = await handOver(clockGapMs);
    pass(MINUTE);
    const doc = second.loadedMatch(id);
    expect(elapsedMs(doc.match, Date.now())).toBe(minutes * MINUTE);
    expect(activeTimers(doc, Date.now())).toMatchObject([{ leftMs: (10 - minutes) * MINUTE }]);
  });

  test('comes back in place of the copy that it grew from', async () => {
    const { id, second, firstPhone } = await handOver(0);
    second.runCommand(id, second.inTurn([second.record(TRY), second.abandonMatch]));
    const file = await send(second, id);
    const first = await on(firstPhone);
    expect(await restore(first, file)).toEqual(['ahead']);
    expect([scores(first), scores(await launchApp())]).toEqual([['5-0'], ['5-0']]);
  });

  test('and scored on both phones is kept twice, each copy with its own future', async () => {
    const { id, second, firstPhone } = await handOver(0);
    second.runCommand(id, second.inTurn([second.record(TRY), second.markReturned(`${id}.2`)]));
    const early = await send(second, id);
    second.runCommand(id, second.record(TRY));
    const late = await send(second, id);
    const first = await on(firstPhone);
    first.runCommand(id, first.record({ type: 'penalty', team: 'away' }));

    const fates = [];
    for (const file of [early, early, late, early]) fates.push(...(await restore(first, file)));
    expect(fates).toEqual(['diverged', 'same', 'ahead', 'behind']);
    expect(scores(first)).toEqual(['0-3', '10-0']);
    expect(activeTimers(first.loadedMatch(`${id}~2`), Date.now())).toEqual([]);

    const both = await backUp(first);
    const third = await on(new Map());
    await restore(third, both);
    expect(scores(third)).toEqual(['0-3', '10-0']);
  });
});

test.each([
  ['is empty', () => '', /not a Ruckside backup/],
  ['is of another kind', () => '{"name":"shopping"}', /not a Ruckside backup/],
  ['is cut in its header', (text) => text.slice(0, 60), /cut off/],
  ['is cut in a match', (text) => text.slice(0, -9), /cut off/],
  ['is cut between matches', (text) => text.replace(/.*\n$/, ''), /cut off/],
  ['is from a newer version', (text) => text.replace('"version":1', '"version":2'), /Update the app/],
  ['is too large', () => ({ length: 201 * 1024 * 1024 }), /over 200 MB/],
])('a file that %s is refused, and changes nothing', async (_, spoil, message) => {
  const old = await launchApp();
  await Promise.all([old.play(), old.play()]);
  const file = spoil(await backUp(old));
  expect((await preview(await on(new Map()), file)).problem.message).toMatch(message);
  expect(disk.data.size).toBe(0);
});

test('a backup says which matches it could not read, and a good copy is restored beside a damaged one', async () => {
  let app = await launchApp();
  const [damaged, silent] = [await app.play(app.record(TRY)), await app.play()];
  const good = await backUp(app);
  disk.data.set(`match:${damaged}`, 'half a\nmatch');
  failWhen((_, key) => key === `match:${silent}`);
  app = await launchApp();
  const partial = await backUp(app);
  expect(partial).toContain('half a\\nmatch');
  expect(app.useBackupTask.getState().problem.message).toMatch(/lacks 1 match .* holds 1 match/);
  expect((await preview(app, partial)).preview).toMatchObject({ matches: [], unreadable: 1 });

  disk.before = undefined;
  expect(await restore(app, good)).toEqual(['new', 'same']);
  expect(await restore(app, good)).toEqual(['same', 'same']);
  expect(disk.data.get(`match:${damaged}`)).toBe('half a\nmatch');
  expect(scores(await launchApp())).toEqual(['0-0', '5-0']);
});

test('a restore that runs out of room says so, and finishes when run again', async () => {
  const old = await launchApp();
  const ids = [await old.play(old.abandonMatch), await old.play(old.abandonMatch)];
  const file = await backUp(old);
  const app = await on(new Map());
  failWhen((operation) => operation === 'set' && disk.data.size > 0);
  await restore(app, file);
  expect(app.useBackupTask.getState().problem.title).toBe('The restore stopped');
  expect(app.state().rows).toHaveLength(1);
  disk.before = undefined;
  expect(await restore(app, file)).toEqual(['new', 'same']);
  expect(
    (await launchApp())
      .state()
      .rows.map((row) => row.id)
      .sort(),
  ).toEqual(ids.sort());
});
