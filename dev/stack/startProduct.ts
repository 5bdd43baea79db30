import { createWebApp } from '@/functions/src/web/webApp';
import { exportApp, sharePublicFolder } from '../build/exportApp';
import { keep } from '../commands/command';
import { startDesk } from '../desk/startDesk';
import { bundleForEmulator, warmFunctions } from './devFunctions';
import { startEmulators } from './emulators';
import { listen } from './listen';
import type { Stack } from './stack';

const WEB_DIRECTORY = 'dev/.build/web';

let webBuild: Promise<void> | undefined;

/** Exports the dev entry with the release's optimizations. Repeated calls share one build. */
export function buildDevWeb() {
  sharePublicFolder();
  return (webBuild ??= exportApp('dev', ['web'], WEB_DIRECTORY));
}

/** Starts the stand-ins and the emulators, which run the dev functions entry. */
export async function startBackend(stack: Stack, { keepData = false } = {}) {
  await keep(bundleForEmulator(stack));
  await keep(startDesk(stack));
  await keep(startEmulators(stack, { functions: true, keepData }));
  await warmFunctions(stack);
}

/** Starts the backend and serves the web build. */
export async function startProduct(stack: Stack) {
  await Promise.all([startBackend(stack), buildDevWeb()]);
  await keep(listen(createWebApp(WEB_DIRECTORY, {}), stack.host, stack.ports.app));
}
