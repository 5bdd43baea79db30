import * as operations from '@/domain/signing/operations';
import { handle } from '../core/job';
import { seatOfLink } from './links';
import { signerViewOf } from './signerViewOf';

/** Mail scanners open links, so this records nothing. */
export const openSigningLink = handle(operations.openSigningLink, async ({ token }, context) =>
  signerViewOf(context, await seatOfLink(context.store, token, context.now)),
);
