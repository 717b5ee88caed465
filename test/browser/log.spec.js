import { record } from '@/lib/match/event-commands';
import { toggleClock } from '@/lib/match/period-commands';

import { log } from '../scenarios/log';
import { players } from '../scenarios/players';
import { expect, SECOND, test } from './app';
import { scenarioUi } from './scenarios';
import { seedMatch } from './seed';

const row = (page, label) =>
  page.getByTestId('log-row').filter({ has: page.getByText(label, { exact: true }) });

for (const [name, scenario] of Object.entries({ ...log, ...players }))
  test(name, ({ app, page }) => scenario(scenarioUi(app, page)));

test('a tap anywhere on a row edits it', async ({ app, page }) => {
  await app.startMatch();
  await app.tap('action-try', 'jersey-11', 'open-log', row(page, 'Try').getByText('No. 11'));
  await expect(page.getByRole('heading', { name: 'Edit event' })).toBeVisible();
});

async function openLogOf(count, { app, page }) {
  const stats = Array.from({ length: count - 2 }, (_, index) => [
    index * SECOND,
    record({ type: 'knockOn', team: index % 2 ? 'home' : 'away' }),
  ]);
  const last = [count * SECOND, record({ type: 'try', team: 'home' })];
  await app.open(`${await seedMatch(page, [[0, toggleClock], ...stats, last])}/log`);
  await expect(row(page, 'Try')).toBeInViewport({ ratio: 0.9 });
}

test('a usual log is all in the page, and stays where it is after a correction', async ({ app, page }) => {
  await openLogOf(110, { app, page });
  await expect(app.id('log-row')).toHaveCount(110);
  await app.tap(app.id('delete-event').first(), 'confirm');
  await expect(app.id('log-row')).toHaveCount(109);
  await expect(row(page, 'Kick-off')).toBeInViewport();
});

test('a log of 2,000 events opens at the newest, draws few rows, and scrolls to the first', async ({
  app,
  page,
}) => {
  await openLogOf(2000, { app, page });
  expect(await app.id('log-row').count()).toBeLessThan(60);
  // A list that recycles its rows needs timers to follow a scroll.
  await page.clock.resume();
  await row(page, 'Try').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500_000);
    await expect(row(page, 'Kick-off')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 10_000 });
});
