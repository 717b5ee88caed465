import { results, runUpScore } from '../scenarios/results';
import { setup } from '../scenarios/setup';
import { sheetImport } from '../scenarios/sheet-import';
import { teamSheet } from '../scenarios/team-sheet';
import { expect, SECOND, test } from './app';
import { scenarioUi } from './scenarios';

function formsUi(app, page) {
  return {
    ...scenarioUi(app, page),
    async holds(expected) {
      for (const [testID, value] of Object.entries(expected)) await expect(app.id(testID)).toHaveValue(value);
    },
    async isChecked(...testIDs) {
      for (const testID of testIDs) await expect(app.id(testID)).toBeChecked();
    },
    async hold(testID) {
      await app.id(testID).hover();
      await page.mouse.down();
      await page.clock.runFor(SECOND);
      await page.mouse.up();
    },
  };
}

for (const [name, scenario] of Object.entries({ ...setup, ...teamSheet, ...sheetImport, ...results })) {
  test(name, ({ app, page }) => scenario(formsUi(app, page)));
}

test('a full swipe asks to delete, and a short one does nothing', async ({ app, page }) => {
  await app.startMatch();
  await app.tap('back');
  const { y } = await app.id('match-row').boundingBox();
  for (const [distance, dialogs] of [
    [25, 0],
    [150, 1],
  ]) {
    await page.mouse.move(300, y + 40);
    await page.mouse.down();
    await page.mouse.move(300 - distance, y + 40, { steps: 5 });
    await page.mouse.up();
    await expect(app.id('confirm')).toHaveCount(dialogs);
    await expect(app.id('match-row')).toHaveCount(1);
  }
  await app.tap('confirm');
  await expect(page.getByText('No matches yet')).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a swipe and a long press both ask to delete', async ({ app, page }) => {
    await app.startMatch();
    await app.tap('back');
    const { y } = await app.id('match-row').boundingBox();
    const input = await page.context().newCDPSession(page);
    const touch = (type, x) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: y + 40 }] : [] });
    await touch('touchStart', 300);
    for (const x of [270, 230, 180]) await touch('touchMove', x);
    await touch('touchEnd');
    await app.tap('cancel');
    await touch('touchStart', 300);
    await page.clock.runFor(SECOND);
    await touch('touchEnd');
    await app.tap('confirm');
    await expect(page.getByText('No matches yet')).toBeVisible();
  });
});

test('the sheet opens on the held jersey, and Return walks down it in view', async ({ app, page }) => {
  await app.startMatch();
  await formsUi(app, page).hold('jersey-19');
  await expect(app.id('sheet-name-19')).toBeFocused();
  // What a keyboard leaves of the screen.
  await page.setViewportSize({ width: 390, height: 420 });
  for (const number of [19, 20, 21, 22, 23]) {
    await expect(app.id(`sheet-name-${number}`)).toBeFocused();
    await expect(async () => {
      await page.clock.runFor(100);
      await expect(app.id(`sheet-name-${number}`)).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass();
    await page.keyboard.type(`Player ${number}\n`);
  }
  await app.tap('add-number');
  await expect(app.id('sheet-name-24')).toBeFocused();
  await expect(app.id('sheet-name-21')).toHaveValue('Player 21');
});

test('the browser’s own Back keeps typed names, and Discard does not', async ({ app, page }) => {
  await app.startMatch();
  await app.tap('open-menu', 'team-sheets');
  await app.fill('sheet-name-1', 'Gwilym Meyer');
  await page.goBack();
  await app.tap('open-menu', 'team-sheets');
  await app.fill('sheet-name-2', 'Kabir Pillay');
  await app.tap('back', 'confirm', 'open-menu', 'team-sheets');
  await formsUi(app, page).holds({ 'sheet-name-1': 'Gwilym Meyer', 'sheet-name-2': '' });
});

test('145–17 between the longest names fits the smallest phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await runUpScore(app, { home: 'W'.repeat(30), away: 'Old Millians Extra Third XV RF' });
  const expectWhole = async (place) => {
    for (const score of ['145', '17'])
      await expect(place.getByText(score, { exact: true }).first()).toBeInViewport({ ratio: 1 });
    const cut = await place
      .getByText(/^(145|17)$/)
      .evaluateAll((all) => all.filter((text) => text.scrollWidth > text.clientWidth).length);
    expect(cut).toBe(0);
  };
  await expect(app.id('reopen')).toBeVisible();
  await expectWhole(page);
  await app.tap('back');
  await expectWhole(app.id('match-row'));
});
