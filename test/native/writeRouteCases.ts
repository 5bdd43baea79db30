// Jest's React Native environment cannot load the Admin SDK, so the screen cases are resolved here first.
import { addSampleData } from '@/dev/sample/addSampleData';
import { LOGINS } from '@/dev/sample/logins';
import { jsonFile } from '@/dev/stack/jsonFile';
import { stackFor } from '@/dev/stack/stack';
import { connectWorld } from '@/dev/world/world';
import { resolvePath, SCREENS } from '../support/screens';

const stack = stackFor('test');
const world = connectWorld(stack);
await addSampleData(world);

async function createCustomToken(login) {
  if (login === 'visitor') return null;
  return world.auth.createCustomToken((await world.actor(LOGINS[login].email)).uid);
}

const cases = [];
for (const screen of SCREENS) {
  cases.push({
    name: screen.name,
    url: (await resolvePath(world, screen)).replace(stack.appUrl, ''),
    login: screen.as,
    customToken: await createCustomToken(screen.as),
    // `open` steps drive a browser, so the text they lead to is not expected here.
    expectedText: screen.open ? null : { text: screen.shows, pattern: screen.shows.source },
  });
}
jsonFile(stack, 'routeCases', {}).write({ cases, hostUri: new URL(stack.appUrl).host });
await world.close();
