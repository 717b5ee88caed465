import { disk } from '../fakes/storage';
import { failWhen, launchApp, settle } from './app';

async function change(app, changes) {
  app.changeSettings(changes);
  await settle();
}

test('settings outlive a kill', async () => {
  await change(await launchApp(), { theme: 'dark' });
  expect((await launchApp()).useSettings.getState()).toMatchObject({ theme: 'dark', durationMin: 80 });
});

test('a change after a failed read is added to what was saved', async () => {
  await change(await launchApp(), { theme: 'dark' });
  failWhen((operation) => operation === 'get');
  const app = await launchApp();
  expect(app.useSettings.getState().theme).toBe('system');
  disk.before = undefined;
  await change(app, { durationMin: 70 });
  expect((await launchApp()).useSettings.getState()).toMatchObject({ theme: 'dark', durationMin: 70 });
});

test('a record that cannot be read is set aside before another takes its place', async () => {
  const newer = '{"version":2,"value":{}}';
  disk.data.set('settings', newer);
  await change(await launchApp(), { theme: 'light' });
  expect([...disk.data.values()]).toContain(newer);
  expect((await launchApp()).useSettings.getState().theme).toBe('light');
});
