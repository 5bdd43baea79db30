import path from 'node:path';
import { defineJsonSecret } from 'firebase-functions/params';
import { onRequest } from 'firebase-functions/v2/https';
import { createFunctions } from './core/createFunctions';
import { servicesFromSettings } from './services/services';
import type { Settings } from './services/settings';
import { createWebApp } from './web/webApp';

// One secret holds them all, because a deployment must create every secret that is declared, needed or not.
const secrets = defineJsonSecret<Settings>('LEASEMOOR_SECRETS');

export const { account, link, documents, hooks, hourly, redeliver, after } = createFunctions(
  () => servicesFromSettings({ ...process.env, ...secrets.value() }),
  [secrets],
);

export const web = onRequest(
  { memory: '512MiB', timeoutSeconds: 30 },
  createWebApp(path.join(import.meta.dirname, '../web'), process.env),
);
