import { expect, MINUTE, SECOND, test } from './app';

/** Tabs to each control in turn, and presses it with Enter. */
async function press(page, ...testIDs) {
  for (const testID of testIDs) {
    await page.getByTestId(testID).waitFor();
    const focused = () => page.evaluate(() => document.activeElement.dataset.testid);
    for (let tabs = 0; tabs < 100 && (await focused()) !== testID; tabs++) await page.keyboard.press('Tab');
    await expect(page.getByTestId(testID)).toBeFocused();
    await page.keyboard.press(testID.endsWith('-name') ? 'End' : 'Enter');
  }
}

test('a match is set up, scored and finished by keyboard alone', async ({ app, page }) => {
  await app.open();
  await press(page, 'new-match', 'home-name');
  await page.keyboard.type('Harbour RFC');
  await press(page, 'away-name');
  await page.keyboard.type('Old Millians');
  await press(page, 'start-match', 'clock-toggle', 'action-try', 'jersey-11', 'converted', 'jersey-10');
  await press(page, 'team-away', 'action-penalty', 'skip', 'action-sub', 'sub-off-2', 'sub-on-16', 'confirm');
  await press(page, 'open-log', 'assign-player', 'pick-15', 'back');
  await press(page, 'end-period', 'confirm', 'clock-toggle', 'end-period', 'confirm');
  await expect(app.id('reopen')).toBeVisible();
  await expect(app.id('score-home')).toHaveText('7');
  await expect(app.id('score-away')).toHaveText('3');
});

test('scores and expiries are announced, and ticks are not', async ({ app, page }) => {
  const spoken = page.locator('[role="status"], [role="alert"], [aria-live]');
  await app.startMatch();
  await app.tap('action-yellow', 'jersey-6', 'action-try');
  const tryWords = '1′ Try, Harbour RFC. 5–0';
  await expect(spoken).toHaveText([tryWords]);
  await page.clock.runFor(5 * SECOND);
  await expect(spoken).toHaveText([tryWords]);
  await app.advance(10 * MINUTE);
  await expect(spoken).toHaveText(['Sin bin over, Harbour RFC, No. 6']);
  await app.advance(150 * MINUTE);
  await expect(app.id('timer-chip')).toContainText('2 h ago');
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with the motion preference "${reducedMotion}", a score and a chip ${moves ? 'move' : 'keep still'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.startMatch();
    await app.tap('action-yellow', 'action-try');
    const anyAnimated = () =>
      [...document.querySelectorAll('*')].some((part) => getComputedStyle(part).animationName !== 'none');
    expect(await page.evaluate(anyAnimated)).toBe(moves);
  });
}
