import { expect, test } from './app';
import { fillStorage, holdWriterLock } from './faults';

async function openTab(page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  return tab;
}

test('the tab opened last scores, and the other can take over again with nothing lost', async ({
  app,
  page,
}) => {
  await app.startMatch();
  await app.tap('action-try', 'jersey-11');
  const second = await openTab(page);
  await second.getByTestId('action-penaltyTry').click();
  await expect(page.getByText('Open in another tab')).toBeVisible();

  await app.tap('take-over', 'action-penalty');
  await expect(app.id('score-home')).toHaveText('15');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.reload();
  await expect(app.id('score-home')).toHaveText('15');
});

test('a tab that could not save keeps the match until it has', async ({ app, page }) => {
  await app.startMatch();
  const makeRoom = await fillStorage(page);
  await app.tap('action-penaltyTry');
  const second = await openTab(page);
  await expect(second.getByText('has changes that it could not save')).toBeVisible();
  await expect(app.id('score-home')).toHaveText('7');
  await makeRoom();
  await second.getByTestId('take-over').click();
  await expect(second.getByTestId('score-home')).toHaveText('7');
});

for (const [way, getPast] of Object.entries({
  'by taking over': (app) => app.tap('take-over'),
  'when it closes': (_, frozen) => frozen.close(),
})) {
  test(`a tab that does not answer is got past ${way}`, async ({ app, page, context }) => {
    const frozen = await holdWriterLock(context);
    await app.open();
    await expect(page.getByText('has not answered')).toBeVisible();
    await getPast(app, frozen);
    await expect(page.getByText('No matches yet')).toBeVisible();
  });
}
