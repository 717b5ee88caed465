import { expect, test } from '../../test/browser/app';
import { scaleText } from '../../test/browser/large-text';
import { audit } from './audit';

/** A walk through the app, in which `snap(name)` photographs the screen into build/screens, and with AUDIT=1 checks it. */
export function tour(name, walk) {
  test(name, async ({ app, page }, { project }) => {
    const { textScale, insets } = project.metadata;
    const cdp = await page.context().newCDPSession(page);
    if (insets) await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const pathOf = (picture) => `build/screens/${picture}.${project.name}.png`;
    async function snap(picture) {
      await page.getByRole('main').waitFor();
      await page.clock.runFor(100);
      // A list measures its grown rows on a timer, and may then draw others.
      for (let pass = 0; textScale && pass < 2; pass++) {
        await page.evaluate(scaleText, textScale);
        await page.waitForTimeout(100);
        await page.clock.runFor(50);
      }
      await page.screenshot({ path: pathOf(picture) });
      if (process.env.AUDIT) expect.soft(await audit(page), picture).toEqual([]);
    }
    /** Each picture's name, with the taps that lead to it from the one before. */
    async function snapEach(steps) {
      for (const [picture, taps] of Object.entries(steps)) {
        await app.tap(...taps);
        await snap(picture);
      }
    }
    return walk({ app, page, snap, snapEach, pathOf });
  });
}
