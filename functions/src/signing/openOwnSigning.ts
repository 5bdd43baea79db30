import * as operations from '@/domain/signing/operations';
import { handle } from '../core/job';
import { seatOfManager } from './loadSigning';
import { signerViewOf } from './signerViewOf';

export const openOwnSigning = handle(operations.openOwnSigning, async ({ leaseId }, context) =>
  signerViewOf(context, await seatOfManager(context.store, leaseId, context.uid)),
);
