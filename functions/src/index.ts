import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './core/createFunctions';
import { servicesFromSettings } from './services/services';
import type { Settings } from './services/settings';

// One secret holds them all, because a deployment must create every secret that is declared, needed or not.
const secrets = defineJsonSecret<Settings>('LEASEMOOR_SECRETS');

export const { account, link, documents, hooks, hourly, redeliver, after } = createFunctions(
  () => servicesFromSettings({ ...process.env, ...secrets.value() }),
  [secrets],
);
