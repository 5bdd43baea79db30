import { expectAccessible } from '../support/browser';
import { forEachScreen } from '../support/screens';

forEachScreen('@screens', async (page) => {
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  await expectAccessible(page, ['color-contrast', 'link-in-text-block']);
});
