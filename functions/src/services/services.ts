import type { MediaStore } from '@/domain/media/mediaStore';
import type { Clock } from '@/domain/values/dates';
import type { AiService } from './ai';
import { aiFromSettings } from './aiFromSettings';
import { mailerFromSettings, type Mailer } from './mail';
import type { PaymentService } from './payments';
import { paymentsFromSettings } from './paymentsStripe';
import type { PushSender } from './push';
import { expoPush } from './pushExpo';
import type { ReceiptChecker } from './receipts';
import type { ScreeningService } from './screening';
import { certificateSeal, type Seal } from './seal';
import { requiredSetting, type Settings } from './settings';

/** What the server needs from outside. A null service is one that this deployment does without. */
export interface Services {
  /** Where links in mail lead, with no trailing slash. */
  appUrl: string;
  clock: Clock;
  mail: Mailer;
  ai: AiService | null;
  payments: PaymentService | null;
  push: PushSender | null;
  seal: Seal | null;
  media: MediaStore | null;
  receipts: ReceiptChecker | null;
  screening: ScreeningService | null;
}

export const servicesFromSettings = (settings: Settings): Services => ({
  mail: mailerFromSettings(settings),
  appUrl: requiredSetting(settings, 'APP_URL').replace(/\/$/, ''),
  clock: { now: () => new Date().toISOString() },
  ai: aiFromSettings(settings),
  payments: paymentsFromSettings(settings),
  push: expoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }),
  seal: settings.SEAL_P12_BASE64
    ? certificateSeal(Buffer.from(settings.SEAL_P12_BASE64, 'base64'), settings.SEAL_PASSPHRASE ?? '')
    : null,
  media: null,
  receipts: null,
  screening: null,
});
