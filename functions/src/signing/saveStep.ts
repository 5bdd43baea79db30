import { extendTrail } from '@/domain/signing/auditTrail';
import { auditEvents, signatureRequests, signers, type Signer } from '@/domain/signing/records';
import type { Step } from '@/domain/signing/signing';
import { sha256 } from '../core/hashes';
import type { Transaction } from '../core/transaction';

/** The one way a signing changes, so that no change is ever stored without its audit events. */
export function saveStep(tx: Transaction, step: Step, stored: readonly Signer[] = []) {
  if (step.happenings.length === 0) return;
  const { events, trail } = extendTrail(step.request, step.happenings, sha256);
  for (const event of events) tx.create(auditEvents, event);
  for (const signer of step.signers) if (!stored.includes(signer)) tx.set(signers, signer);
  tx.set(signatureRequests, { ...step.request, trail });
}
