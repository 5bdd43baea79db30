import type { MakeStandIn } from '../desk/standIn';
import { ai } from './ai';
import { appStore } from './appStore';
import { calendar } from './calendar';
import { mailbox } from './mailbox';
import { mediaFiles } from './media';
import { pushRecorder } from './push';
import { screeningAgency } from './screening';
import { stripe } from './stripe';
import { testLogins } from './testLogins';

export const STAND_INS: MakeStandIn[] = [
  testLogins,
  calendar,
  mailbox,
  appStore,
  stripe,
  pushRecorder,
  mediaFiles,
  ai,
  screeningAgency,
];
