import { rmSync } from 'node:fs';
import { constants } from 'node:os';
import { buildRelease } from '../build/buildRelease';
import { startEmulators } from '../stack/emulators';
import { checkPrerequisites, chromiumPath } from '../stack/prerequisites';
import { Problem, run } from '../stack/processes';
import { stackFor } from '../stack/stack';
import { buildDevWeb, startBackend, startProduct } from '../stack/startProduct';
import { command, keep, stopAll } from './command';

const stack = stackFor('test');
let releaseBuild: Promise<void> | undefined;

// The release suite runs last, so its build uses only the CPU time that the other suites leave idle.
const buildReleaseOnce = () => (releaseBuild ??= buildRelease(constants.priority.PRIORITY_LOW));

async function runOnEmptyStack(runSuite: () => Promise<void>) {
  await checkPrerequisites(stack);
  rmSync(stack.dataDir, { recursive: true, force: true });
  await runSuite();
  await stopAll();
}

const runVitest = (project: string, args: string[]) => run('vitest', ['run', '--project', project, ...args]);

const runPlaywright = (project: string, args: string[]) =>
  runOnEmptyStack(async () => {
    chromiumPath();
    await startProduct(stack);
    await run('playwright', ['test', `--project=${project}`, ...args]);
  });

const SUITES: Partial<Record<string, (args: string[]) => Promise<void>>> = {
  unit: (args) => runVitest('unit', args),
  server: (args) =>
    runOnEmptyStack(async () => {
      await keep(startEmulators(stack, {}));
      await runVitest('server', args);
    }),
  native: (args) =>
    runOnEmptyStack(async () => {
      await startBackend(stack);
      await run('tsx', ['test/native/writeRouteCases.ts']);
      // Query cache and toast timers outlive the tests.
      await run('jest', ['--config', 'test/native/jest.config.cjs', '--forceExit', ...args]);
    }),
  release: (args) => runOnEmptyStack(() => buildReleaseOnce().then(() => runVitest('release', args))),
  e2e: (args) => runPlaywright('e2e', args),
  shots: (args) => runPlaywright('shots', args),
};

async function runSuites(names: string[], args: string[] = []) {
  for (const name of names) {
    const runSuite = SUITES[name];
    if (!runSuite)
      throw new Problem(`Unknown suite "${name}". Expected one of: ${Object.keys(SUITES).join(', ')}.`);
    await runSuite(args);
  }
}

command(async ([suiteName, ...args]) => {
  if (suiteName) return runSuites([suiteName], args);
  // Metro is mostly single-threaded, so the builds run beside the suites. Each suite awaits its own build.
  await Promise.all([
    buildReleaseOnce(),
    buildDevWeb(),
    runSuites(['unit', 'server', 'native', 'e2e', 'release']),
  ]);
});
