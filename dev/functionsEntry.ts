import { onRequest } from 'firebase-functions/v2/https';
import { createFunctions } from '@/functions/src/core/createFunctions';
import { devServices } from './stack/devServices';
import type { Stack } from './stack/stack';

/** Filled in when this entry is bundled. */
declare const STACK: Stack;

const functions = createFunctions(() => devServices(STACK));

export const { account, link, documents, hooks, after } = functions;

/** The emulator never fires a schedule, so the desk does. */
export const runJob = onRequest({ timeoutSeconds: 540 }, async (_, response) => {
  await functions.hourly.run({ scheduleTime: new Date().toISOString() });
  response.sendStatus(200);
});
