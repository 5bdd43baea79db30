import { servicesFromSettings, type Services } from '@/functions/src/services/services';
import { deskReceipts } from '../standIns/appStoreClient';
import { deskMediaStore } from '../standIns/mediaClient';
import { deskPush } from '../standIns/pushClient';
import { deskScreening } from '../standIns/screeningClient';
import { selfSignedSeal } from '../standIns/seal';
import { stripeSettings } from '../standIns/stripe/settings';
import { movableClock } from './movableClock';
import type { Stack } from './stack';

export const mailSettings = ({ appUrl, ports }: Stack) => ({
  APP_URL: appUrl,
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(ports.smtp),
  MAIL_FROM: 'mail@leasemoor.test',
});

const aiSettings = ({ deskUrl }: Stack) =>
  process.env.AI_URL
    ? Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('AI_')))
    : { AI_URL: `${deskUrl}/ai/v1`, AI_MODEL: 'stand-in' };

/** The production adapters aimed at the desk, and local versions of the services that have no adapter. */
export const devServices = (stack: Stack): Services => ({
  ...servicesFromSettings({ ...mailSettings(stack), ...aiSettings(stack), ...stripeSettings(stack) }),
  clock: movableClock(stack),
  push: deskPush(`${stack.deskUrl}/push`),
  receipts: deskReceipts(stack.deskUrl),
  screening: deskScreening(stack),
  seal: selfSignedSeal(),
  media: deskMediaStore(`${stack.deskUrl}/media`),
});
