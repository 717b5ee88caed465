import { test } from '../../test/browser/app';

/** A walk through the app, in which `snap(name)` photographs the screen into build/screens. */
export function tour(name, walk) {
  test(name, ({ app, page }, { project }) =>
    walk({
      app,
      page,
      async snap(picture) {
        await page.getByRole('main').waitFor();
        await page.clock.runFor(100);
        await page.screenshot({ path: `build/screens/${picture}.${project.name}.png` });
      },
    }),
  );
}
