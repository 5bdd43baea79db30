import * as operations from '@/domain/signing/operations';
import { handle } from '../core/job';
import { seatOfManager } from './loadSigning';
import { takeSignature } from './takeSignature';

export const signInApp = handle(operations.signInApp, (input, context) =>
  takeSignature(context, input, (tx) => seatOfManager(tx, input.leaseId, context.uid)),
);
