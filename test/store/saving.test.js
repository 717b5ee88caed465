import { decodeMatch } from '@/store/match-format';

import { disk } from '../fakes/storage';
import { failWhen, launchApp, pass, settle, watchDisk } from './app';

const TRY = { type: 'try', team: 'home' };
const savedEvents = (id) => decodeMatch(disk.data.get(`match:${id}`), disk.data.get(`tail:${id}`)).events;

describe('writing', () => {
  test('taps in one turn make one write, and none touches the index', async () => {
    const app = await launchApp();
    const id = await app.play();
    const calls = watchDisk();
    app.runCommand(id, app.record(TRY));
    app.runCommand(id, app.record(TRY));
    await settle();
    expect(calls).toEqual([`set tail:${id}`]);
    expect(savedEvents(id)).toHaveLength(2);
  });

  test('a tap writes little, however long the match', async () => {
    const app = await launchApp();
    const id = await app.play(...Array(2000).fill(app.record(TRY)));
    const document = disk.data.get(`match:${id}`);
    app.runCommand(id, app.record(TRY));
    await settle();
    expect(disk.data.get(`match:${id}`)).toBe(document);
    expect(disk.data.get(`tail:${id}`).length).toBeLessThan(1500);
    expect(savedEvents(id)).toHaveLength(2001);
  });

  test('a write that failed is not tried again once a later one is under way', async () => {
    const app = await launchApp();
    const id = await app.play();
    failWhen((operation) => operation === 'set');
    app.runCommand(id, app.record(TRY));
    await settle();
    disk.before = () => {
      disk.before = undefined;
      app.changeSettings({ theme: 'dark' });
    };
    app.runCommand(id, app.record(TRY));
    await settle();
    expect(savedEvents(id)).toHaveLength(2);
  });

  test('a slow write cannot land on top of a later one', async () => {
    const app = await launchApp();
    const id = await app.play();
    let release;
    disk.before = () => (release ? undefined : new Promise((resolve) => (release = resolve)));
    for (let taps = 0; taps < 3; taps++) {
      app.runCommand(id, app.record(TRY));
      await settle();
    }
    release();
    await settle();
    expect(savedEvents(id)).toHaveLength(3);
  });

  test.each([
    ['the next change to anything', (app) => app.changeSettings({ theme: 'dark' })],
    ['a timer', () => jest.advanceTimersByTime(5000)],
  ])('a failed write keeps the state and is retried on %s', async (_, retry) => {
    const app = await launchApp();
    const id = await app.play();
    failWhen((operation) => operation === 'set');
    app.runCommand(id, app.record(TRY));
    await settle();
    retry(app);
    await settle();
    expect(app.state()).toMatchObject({ saveFailed: true, rows: [{ score: { home: 5 } }] });
    expect(savedEvents(id)).toHaveLength(0);

    disk.before = undefined;
    retry(app);
    await settle();
    expect(app.state().saveFailed).toBe(false);
    expect(savedEvents(id)).toHaveLength(1);
  });

  test('on a full device, deleting an old match lets the live one save', async () => {
    let app = await launchApp();
    const old = await app.play(app.abandonMatch);
    app = await launchApp();
    failWhen((operation) => operation === 'set' && disk.data.has(`match:${old}`));
    const live = await app.play(app.record(TRY));
    app.deleteMatch(old);
    await settle();
    jest.advanceTimersByTime(5000);
    await settle();
    expect(app.state().saveFailed).toBe(false);
    expect(savedEvents(live)).toHaveLength(1);
    expect([...disk.data.values()].join()).not.toContain(old);
  });

  test('a refused command changes nothing and says why', async () => {
    const app = await launchApp();
    const id = await app.play();
    expect(app.runCommand(id, app.record({ ...TRY, playerNumber: 100 }))).toBeUndefined();
    expect(app.useNotice.getState().notice.text).toBe('Enter a number from 1 to 99');
    expect(app.loadedMatch(id).events).toEqual([]);
  });
});

describe('launching', () => {
  async function withHistory() {
    const app = await launchApp();
    const finished = await app.play(app.record(TRY), app.abandonMatch);
    pass(1);
    const live = await app.play(app.toggleClock);
    return { finished, live, rows: (await launchApp()).state().rows };
  }

  test('reads the index and the matches in progress, newest first', async () => {
    const { finished, live } = await withHistory();
    const calls = watchDisk();
    const app = await launchApp();
    expect(calls.filter((call) => /match:.|^set/.test(call))).toEqual([`get match:${live}`]);
    expect(app.state().rows.map((row) => row.id)).toEqual([live, finished]);
  });

  test('straight into a match reads that one alone, and the list afterwards', async () => {
    const { live, rows } = await withHistory();
    const calls = watchDisk();
    const app = await launchApp(live);
    expect(calls.filter((call) => /match:|index/.test(call))).toEqual([`get match:${live}`]);
    await app.finishLaunch();
    expect(app.state().rows).toEqual(rows);
  });

  test('rebuilds a damaged index', async () => {
    const { rows } = await withHistory();
    const index = disk.data.get('index');
    disk.data.set('index', index.slice(0, 40));
    expect((await launchApp()).state().rows).toEqual(rows);
    expect(disk.data.get('index')).toBe(index);
  });

  test.each([
    ['cut off', (text) => text.slice(0, 200), 'damaged'],
    ['from a newer version', (text) => text.replace('"version":1', '"version":2'), 'newer'],
    ['of the wrong shape', (text) => text.replace('"points":0', '"points":"0"'), 'damaged'],
  ])('a document that is %s is named and kept while the others open', async (_, damage, why) => {
    const { finished, live } = await withHistory();
    const damaged = damage(disk.data.get(`match:${live}`));
    disk.data.set(`match:${live}`, damaged);
    const app = await launchApp();
    expect(await app.openMatch(live)).toBeUndefined();
    app.runCommand(live, app.record(TRY));
    app.deleteMatch(live);
    await settle();
    expect(app.state().unreadable).toMatchObject([
      { id: live, why, homeName: 'Harbour RFC', awayName: 'Old "Millians"' },
    ]);
    expect(disk.data.get(`match:${live}`)).toBe(damaged);
    expect((await app.openMatch(finished)).events).toHaveLength(1);
  });

  test('a finished match found damaged when opened is named from then on', async () => {
    const { finished, live } = await withHistory();
    disk.data.set(`match:${finished}`, '');
    const app = await launchApp();
    await app.openMatch(finished);
    await settle();
    expect(app.state()).toMatchObject({ rows: [{ id: live }], unreadable: [{ homeName: 'Harbour RFC' }] });
    expect((await launchApp()).state()).toMatchObject({
      rows: [{ id: live }],
      unreadable: [{ id: finished }],
    });
  });

  test('a match whose read failed once opens on the next try', async () => {
    const { live, rows } = await withHistory();
    failWhen((_, key) => key === `match:${live}`);
    const app = await launchApp();
    expect(app.state().unreadable).toEqual([{ id: live, why: 'unread' }]);
    disk.before = undefined;
    await app.openMatch(live);
    expect(app.state().unreadable).toEqual([]);
    expect(app.state().rows).toEqual(rows);
  });

  test('says so, and offers another try, when storage cannot be listed', async () => {
    const { rows } = await withHistory();
    failWhen((operation) => operation === 'list');
    const app = await launchApp();
    expect(app.state().ready).toBe(true);
    disk.before = undefined;
    app.useNotice.getState().notice.action.run();
    await settle();
    expect(app.state().rows).toEqual(rows);
  });

  test('a match deleted while it is being opened stays deleted', async () => {
    const { finished, live } = await withHistory();
    const app = await launchApp();
    const opening = app.openMatch(finished);
    app.deleteMatch(finished);
    expect(await opening).toBeUndefined();
    expect(app.state().rows.map((row) => row.id)).toEqual([live]);
  });
});
