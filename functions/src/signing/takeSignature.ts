import { leaseVersions } from '@/domain/leases/records';
import type { SignatureInput } from '@/domain/signing/operations';
import { sign } from '@/domain/signing/signerSteps';
import { sha256 } from '../core/hashes';
import type { CallContext } from '../core/job';
import type { Transaction } from '../core/transaction';
import { imageCopy } from './imageCopy';
import type { Seat } from './loadSigning';
import { requirePrintable } from './requirePrintable';
import { takeStep } from './takeStep';
import { visitOf } from './visitOf';

export const takeSignature = (
  context: CallContext<'public'>,
  { mark, shownHash }: SignatureInput,
  findSeat: (tx: Transaction) => Promise<Seat>,
) =>
  context.store.transact(async (tx) => {
    const { signing, signerId } = await findSeat(tx);
    if (mark.kind === 'typed') await requirePrintable('your signature', mark.name);
    const { body } = await tx.require(leaseVersions, signing.request.leaseVersionId);
    const step = sign(signing, signerId, { mark, shownHash, body }, visitOf(context), sha256);
    await takeStep(tx, signing, step);
    if (context.services.media) tx.send(imageCopy, { signerId });
  });
