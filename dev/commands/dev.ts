import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setInterval } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { sharePublicFolder } from '../build/exportApp';
import { addSampleData } from '../sample/addSampleData';
import { checkPrerequisites } from '../stack/prerequisites';
import { startServer } from '../stack/processes';
import { stackFor, type Stack } from '../stack/stack';
import { startBackend } from '../stack/startProduct';
import { runJobOf } from '../standIns/calendar';
import { connectWorld } from '../world/world';
import { command, keep } from './command';

async function startSeededBackend(stack: Stack) {
  await startBackend(stack, { keepData: true });
  const world = connectWorld(stack);
  await addSampleData(world);
  await world.close();
}

async function startMetro({ host, ports, appUrl, dataDir }: Stack, forPhone: boolean) {
  sharePublicFolder();
  // Only an export has a precache manifest. Without this file Metro would answer /sw.js with HTML.
  writeFileSync('dev/public/sw.js', '');
  await keep(
    startServer('expo', ['start', '--port', String(ports.app), ...(forPhone ? [] : ['--localhost'])], {
      cwd: 'dev',
      // Headless keeps Expo from announcing itself on the local network; CI would turn reloading off.
      env: {
        EXPO_UNSTABLE_HEADLESS: '1',
        CI: 'false',
        // Lazy bundling would compile the signed-in screens at the first sign-in, behind a blank page.
        EXPO_NO_METRO_LAZY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
      ready: /Waiting on/,
      log: path.join(dataDir, 'metro.log'),
    }),
  );
  // Metro bundles on the first request, which would otherwise be a minute of blank page.
  const script = /<script src="([^"]+)"/.exec(await (await fetch(appUrl)).text())?.[1];
  await (await fetch(appUrl + script)).arrayBuffer();
}

command(async (args) => {
  const { host } = parseArgs({ args, options: { host: { type: 'string' } } }).values;
  const stack = stackFor('dev', host);
  await checkPrerequisites(stack);

  console.log('Starting Leasemoor. The first run takes about two minutes.');
  await Promise.all([startSeededBackend(stack), startMetro(stack, Boolean(host))]);
  console.log(`
  App    ${stack.appUrl}${host ? `   (Expo Go: exp://${host}:${stack.ports.app})` : ''}
  Desk   ${stack.deskUrl}   (test logins, mail, the date)

Data and logs are in ${path.relative('.', stack.dataDir)}. Ctrl-C saves the data and stops everything.`);

  for await (const _ of setInterval(5 * 60_000)) await runJobOf(stack);
});
