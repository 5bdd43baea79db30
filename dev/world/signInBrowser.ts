import type { Page } from '@playwright/test';
import { attemptCountsByExpiry } from '@/domain/data/queries';
import { deleteMatching } from '@/functions/src/core/deleteMatching';
import type { World } from './world';

/** Signs a browser in through a link from the mailbox, then opens `path`. */
export async function signInBrowser(world: World, page: Page, email: string, path = '/') {
  // A test run signs one address in more often than a person is allowed to.
  await deleteMatching(world.store, attemptCountsByExpiry({}));
  await page.goto((await world.signInMail(email)).link);
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await page.waitForURL(({ pathname }) => !pathname.startsWith('/sign-in'));
  if (path !== '/') await page.goto(world.stack.appUrl + path);
}
