import * as operations from '@/domain/signing/operations';
import { correctAddress } from '@/domain/signing/senderSteps';
import { handle } from '../core/job';
import { ownedSigning } from './loadSigning';
import { takeStep } from './takeStep';
import { visitOf } from './visitOf';

export const correctSignerAddress = handle(
  operations.correctSignerAddress,
  ({ signatureRequestId, signerId, email }, context) =>
    context.store.transact(async (tx) => {
      const signing = await ownedSigning(tx, signatureRequestId, context.uid);
      await takeStep(tx, signing, correctAddress(signing, signerId, email, visitOf(context)));
    }),
);
