import { test } from '../../test/browser/app';

/** A walk through the app, in which `snap(name)` photographs the screen into build/screens. */
export function tour(name, walk) {
  test(name, ({ app, page }, { project }) => {
    const pathOf = (picture) => `build/screens/${picture}.${project.name}.png`;
    async function snap(picture) {
      await page.getByRole('main').waitFor();
      await page.clock.runFor(100);
      await page.screenshot({ path: pathOf(picture) });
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
