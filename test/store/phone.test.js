import './on-phone';

import { MAX_EVENTS, MEGABYTE } from '@/constants/limits';
import { markOf, setShareMarks } from '@/lib/share/marks';

import { phone } from '../fakes/phone';
import { launchApp, settle } from './app';

test('when Android deletes the database, everything comes back but what was deleted', async () => {
  let app = await launchApp();
  await app.play(app.abandonMatch);
  app.deleteMatch(await app.play());
  const live = await app.play(app.toggleClock);
  app.runCommand(live, app.record({ type: 'try', team: 'home' }));
  app.changeSettings({ theme: 'dark' });
  await settle();
  const [{ rows, docs }, database] = [app.state(), new Map(phone.rows)];

  phone.rows.clear();
  app = await launchApp();
  expect(app.state().rows).toEqual(rows);
  expect(app.loadedMatch(live)).toEqual(docs[live]);
  expect(app.useSettings.getState().theme).toBe('dark');
  expect(Object.fromEntries(phone.rows)).toMatchObject(Object.fromEntries(database));
});

test('a match larger than Android can read back as one row still opens', async () => {
  const app = await launchApp();
  const id = await app.play(
    app.record({ type: 'dropGoal', team: 'home', playerNumber: 10, longRange: true }),
  );
  const [event] = app.loadedMatch(id).events;
  const events = Array.from({ length: MAX_EVENTS }, (_, seq) => ({ ...event, seq, id: `${id}.${seq}` }));
  const mark = markOf(
    app.runCommand(id, (doc) => ({ ...doc, events })),
    Date.now(),
  );
  expect(JSON.stringify(app.runCommand(id, setShareMarks([mark, mark]))).length).toBeGreaterThan(
    2 * MEGABYTE,
  );
  await settle();
  expect((await launchApp()).loadedMatch(id).events).toHaveLength(MAX_EVENTS);
  expect([...phone.rows.values()].filter((text) => text.length > 2 * MEGABYTE)).toHaveLength(0);
});
