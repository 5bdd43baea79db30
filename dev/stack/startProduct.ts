import { webApp } from '@/functions/src/web/webApp';
import { exportApp, sharePublicFolder } from '../build/exportApp';
import { keep } from '../commands/command';
import { startDesk } from '../desk/startDesk';
import { bundleForEmulator, warmFunctions } from './devFunctions';
import { startEmulators } from './emulators';
import { listen } from './listen';
import type { Stack } from './stack';

const WEB_FOLDER = 'dev/.build/web';

/** The whole product for a browser to use: emulators, stand-ins, and the dev entry built as a release is. */
export async function startProduct(stack: Stack) {
  sharePublicFolder();
  await keep(bundleForEmulator(stack));
  await keep(startDesk(stack));
  await Promise.all([
    keep(startEmulators(stack, { functions: true })),
    exportApp('dev', ['web'], WEB_FOLDER),
  ]);
  await keep(listen(webApp(WEB_FOLDER, {}), stack.host, stack.ports.app));
  await warmFunctions(stack);
}
