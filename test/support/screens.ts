import type { Page } from '@playwright/test';
import { addSampleData } from '@/dev/sample/addSampleData';
import { LOGINS } from '@/dev/sample/logins';
import { loadDefaults } from '@/dev/stack/loadDefaults';
import type { Actor, World } from '@/dev/world/world';
import { expect, test } from './browser';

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
const sessions = new Map();

export async function resolvePath(world: World, { path }: ScreenCase) {
  return typeof path === 'string' ? path : path(world, await world.actor(LOGINS.manager.email));
}

/** Declares a test for each case in test/screens/, which opens it and hands it to `inspect`. */
export function forEachScreen(tag, inspect) {
  test.beforeAll(({ sharedWorld }) => addSampleData(sharedWorld));

  for (const screen of SCREENS) {
    test(`${screen.name} ${tag}`, async ({ page: signInPage, world, signIn, newDevice }) => {
      if (screen.as !== 'visitor' && !sessions.has(screen.as)) {
        await signIn(signInPage, LOGINS[screen.as].email);
        sessions.set(screen.as, await signInPage.context().storageState());
      }
      const page = await newDevice({ storageState: sessions.get(screen.as), reducedMotion: 'reduce' });
      await page.goto(await resolvePath(world, screen));
      await screen.open?.(page);
      await expect(page.getByText(screen.shows).filter({ visible: true }).first()).toBeVisible();
      await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
      await inspect(page, screen);
    });
  }
}
