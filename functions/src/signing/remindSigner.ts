import * as operations from '@/domain/signing/operations';
import { remind } from '@/domain/signing/senderSteps';
import { handle } from '../core/job';
import { ownedSigning } from './loadSigning';
import { takeStep } from './takeStep';
import { visitOf } from './visitOf';

export const remindSigner = handle(operations.remindSigner, ({ signatureRequestId, signerId }, context) =>
  context.store.transact(async (tx) => {
    const signing = await ownedSigning(tx, signatureRequestId, context.uid);
    await takeStep(tx, signing, remind(signing, signerId, visitOf(context)));
  }),
);
