import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { stackFor } from '@/dev/stack/stack';
import { eraseRecords } from '@/dev/world/privateWorld';
import { signInBrowser } from '@/dev/world/signInBrowser';
import { connectWorld, type World } from '@/dev/world/world';

interface Fixtures {
  world: World;
  signIn(page: Page, email: string, path?: string): Promise<void>;
  /** A page in another browser, as on someone else's device. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  consoleErrors: string[];
}

// Chromium itself reports every refusal and every request made offline.
const NETWORK_NOISE = /^Failed to load resource/;

export function watchConsole(context, errors) {
  context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? thrown.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
  });
}

/** Any test fails if a page throws or logs an error. */
export const test = base.extend<Fixtures, { sharedWorld: World }>({
  sharedWorld: [
    async ({ browserName: _ }, use) => {
      const world = connectWorld(stackFor('test'));
      await use(world);
      await world.close();
    },
    { scope: 'worker' },
  ],
  async world({ sharedWorld }, use) {
    // The hourly job would otherwise process the leases of every earlier test.
    await eraseRecords(sharedWorld.stack);
    await use(sharedWorld);
    sharedWorld.clock.reset();
    await sharedWorld.mailbox.setServer('up');
  },
  signIn: ({ world }, use) => use((page, email, path) => signInBrowser(world, page, email, path)),
  consoleErrors: [
    async ({ context }, use) => {
      const errors = [];
      watchConsole(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  async newDevice({ browser, consoleErrors }, use) {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchConsole(context, consoleErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs the axe rules in `ruleIds`, or every WCAG A and AA rule when it is omitted. */
export async function expectAccessible(page, ruleIds?: string[]) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe.withTags(WCAG_TAGS)).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect(found).toEqual([]);
}

export { expect };
