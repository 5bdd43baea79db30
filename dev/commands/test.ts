import { rmSync } from 'node:fs';
import { buildRelease } from '../build/buildRelease';
import { startEmulators } from '../stack/emulators';
import { checkPrerequisites, chromiumPath } from '../stack/prerequisites';
import { Problem, run } from '../stack/processes';
import { stackFor } from '../stack/stack';
import { startProduct } from '../stack/startProduct';
import { command, keep, stopAll } from './command';

const stack = stackFor('test');

async function withEmptyStack(work: () => Promise<void>) {
  await checkPrerequisites(stack);
  rmSync(stack.dataDir, { recursive: true, force: true });
  await work();
  await stopAll();
}

const vitest = (project: string, args: string[]) => run('vitest', ['run', '--project', project, ...args]);

const inBrowser = (project: string) => (args: string[]) =>
  withEmptyStack(async () => {
    chromiumPath();
    await startProduct(stack);
    await run('playwright', ['test', `--project=${project}`, ...args]);
  });

const SUITES: Partial<Record<string, (args: string[]) => Promise<void>>> = {
  unit: (args) => vitest('unit', args),
  native: (args) => run('jest', ['--config', 'test/native/jest.config.cjs', ...args]),
  server: (args) =>
    withEmptyStack(async () => {
      await keep(startEmulators(stack, {}));
      await vitest('server', args);
    }),
  release: (args) => withEmptyStack(() => buildRelease().then(() => vitest('release', args))),
  e2e: inBrowser('e2e'),
  shots: inBrowser('shots'),
};

command(async ([only, ...args]) => {
  for (const name of only ? [only] : ['unit', 'server', 'native', 'release', 'e2e']) {
    const suite = SUITES[name];
    if (!suite)
      throw new Problem(`There is no suite "${name}". Choose from ${Object.keys(SUITES).join(', ')}.`);
    await suite(args);
  }
});
