import { AxeBuilder } from '@axe-core/playwright';

function smallTargets() {
  return [...document.querySelectorAll('button, input, [role="radio"], [role="switch"], [role="checkbox"]')]
    .filter((element) => element.checkVisibility() && (element.offsetHeight < 44 || element.offsetWidth < 40))
    .map((element) => `small target: ${element.ariaLabel} ${element.offsetWidth}×${element.offsetHeight}`);
}

/** What axe finds wrong with the screen, and every control too small for a thumb. */
export async function audit(page) {
  let done = false;
  const analysis = new AxeBuilder({ page })
    .setLegacyMode()
    .analyze()
    .finally(() => (done = true));
  // Axe waits on timers, and the page's clock is paused.
  while (!done) await page.clock.runFor(1);
  const { violations } = await analysis;
  return [
    ...violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
    ),
    ...(await page.evaluate(smallTargets)),
  ];
}
