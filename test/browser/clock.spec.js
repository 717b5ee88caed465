import { clockFaults } from '../scenarios/clock-faults';
import { expect, MINUTE, test } from './app';
import { scenarioUi } from './scenarios';

for (const [name, scenario] of Object.entries(clockFaults))
  test(name, ({ app, page }) => scenario(scenarioUi(app, page)));

for (const [name, instant] of Object.entries({
  midnight: '2027-01-10T00:00:00Z',
  'the start of summer time': '2027-03-28T01:00:00Z',
  'the end of summer time': '2027-10-31T01:00:00Z',
})) {
  test(`a match runs true through ${name}`, async ({ app, page }) => {
    await page.clock.setSystemTime(Date.parse(instant) - 4 * MINUTE);
    await app.startMatch();
    await app.tap('action-yellow', 'jersey-6');
    await app.advance(7 * MINUTE);
    await expect(app.id('clock')).toHaveText('07:00');
    await expect(app.id('timer-chip')).toContainText('3:00');
  });
}

test('the wake lock is taken again when a hidden tab comes back', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ({ taken: ++window.wakeLocks });
  });
  await app.startMatch();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  expect(await page.evaluate(() => window.wakeLocks)).toBe(2);
});
