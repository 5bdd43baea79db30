import type { Page } from '@playwright/test';
import { clickButton } from './controls';

/** From the top of the lease, through the consent, to the signature sheet. */
export async function reachSignature(page: Page) {
  await clickButton(page, 'Go to signature');
  await clickButton(page, 'Sign');
  await page.getByRole('checkbox', { name: /electronic records/ }).click();
  await clickButton(page, 'Continue');
}

export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 30, y: 80 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let step = 1; step <= 24; step++) {
    await page.mouse.move(x + 30 + step * 8 + 14 * Math.sin(step), y + 55 + 25 * Math.cos(step));
  }
  await page.mouse.up();
}

/** Signs the lease that is on screen with the name already filled in. */
export async function signTyped(page: Page) {
  await reachSignature(page);
  await clickButton(page, 'Sign lease');
}
