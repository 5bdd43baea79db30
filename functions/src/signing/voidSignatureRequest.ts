import * as operations from '@/domain/signing/operations';
import { voidRequest } from '@/domain/signing/senderSteps';
import { handle } from '../core/job';
import { ownedSigning } from './loadSigning';
import { takeStep } from './takeStep';
import { visitOf } from './visitOf';

export const voidSignatureRequest = handle(
  operations.voidSignatureRequest,
  ({ signatureRequestId, reason }, context) =>
    context.store.transact(async (tx) => {
      const signing = await ownedSigning(tx, signatureRequestId, context.uid);
      await takeStep(tx, signing, voidRequest(signing, reason, visitOf(context)));
    }),
);
