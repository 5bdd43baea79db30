import type { Page } from '@playwright/test';
import { addSampleData } from '@/dev/sample/addSampleData';
import { LOGINS } from '@/dev/sample/logins';
import { loadDefaults } from '@/dev/stack/loadDefaults';
import { signInBrowser } from '@/dev/world/signInBrowser';
import type { Actor, World } from '@/dev/world/world';
import { expect, test, watchConsole } from './browser';

/** One screen or sheet, as it looks with the sample data. */
export interface ScreenCase {
  name: string;
  as: keyof typeof LOGINS | 'visitor';
  path: string | ((world: World, manager: Actor) => Promise<string>);
  /** Taps that lead to a sheet or a later step. They save nothing. */
  open?(page: Page): Promise<unknown>;
  /** Text that is there once the screen has its data. */
  shows: string | RegExp;
}

export const SCREENS = (await loadDefaults<ScreenCase[]>('test/screens', /\.ts$/)).flat();

export async function resolvePath(world: World, { path }: ScreenCase) {
  return typeof path === 'string' ? path : path(world, await world.actor(LOGINS.manager.email));
}

/** Runs in the page. Removes the drafts and cached reads of earlier cases, and keeps the session. */
function clearAppStorage() {
  if (location.protocol === 'about:') return;
  for (const key of Object.keys(localStorage)) if (key.startsWith('leasemoor.')) localStorage.removeItem(key);
}

/** Declares one test per case in test/screens/, which opens the screen and passes its page to `inspect`. */
export function forEachScreen(tag, inspect) {
  // Each login reuses one page, since a new browser context starts with a cold code cache.
  const pagesByLogin = new Map();
  const consoleErrors = [];

  async function createPage(browser, world, login) {
    const page = await browser.newPage({ reducedMotion: 'reduce' });
    watchConsole(page.context(), consoleErrors);
    await page.addInitScript(clearAppStorage);
    if (login === 'visitor') return page;
    await signInBrowser(world, page, LOGINS[login].email);
    pagesByLogin.set(login, page);
    return page;
  }

  test.beforeAll(({ sharedWorld }) => addSampleData(sharedWorld));
  test.afterAll(() => Promise.all([...pagesByLogin.values()].map((page) => page.close())));

  for (const screen of SCREENS) {
    test(`${screen.name} ${tag}`, async ({ browser, sharedWorld, viewport }) => {
      const page = pagesByLogin.get(screen.as) ?? (await createPage(browser, sharedWorld, screen.as));
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.goto(await resolvePath(sharedWorld, screen));
      await screen.open?.(page);
      await expect(page.getByText(screen.shows).filter({ visible: true }).first()).toBeVisible();
      await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);

      await inspect(page, screen);

      if (screen.as === 'visitor') await page.close();
      expect(consoleErrors.splice(0)).toEqual([]);
    });
  }
}
