import type { MakeStandIn } from '../desk/standIn';
import { appStore } from './appStore';
import { calendar } from './calendar';
import { mailbox } from './mailbox';
import { testLogins } from './testLogins';

export const STAND_INS: MakeStandIn[] = [testLogins, calendar, mailbox, appStore];
