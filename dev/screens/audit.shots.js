import { expect, test } from '../../test/browser/app';
import { audit } from './audit';

test('the audit notices a faulty control', async ({ app, page }) => {
  await app.open();
  await page.getByRole('main').evaluate((main) => main.append(document.createElement('button')));
  expect((await audit(page)).join()).toMatch(/button-name.*small target/);
});
