import { forEachScreen } from '../support/screens';

const VIEWS = [
  ['phone', 390, 844, ['light', 'dark']],
  ['small', 320, 568, ['light']],
  ['desktop', 1280, 800, ['light', 'dark']],
];

forEachScreen('@shots', async (page, { name }) => {
  for (const [device, width, height, schemes] of VIEWS) {
    await page.setViewportSize({ width, height });
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      // Lists measure themselves again after a resize.
      await page.waitForTimeout(250);
      await page.screenshot({ path: `shots/${name}.${device}-${colorScheme}.png` });
    }
  }
});
