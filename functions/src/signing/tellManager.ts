import type { SignatureRequest } from '@/domain/signing/records';
import type { Transaction } from '../core/transaction';
import { notify } from '../notifications/notify';

export const tellManager = (tx: Transaction, request: SignatureRequest, title: string, body: string) =>
  notify(tx, {
    topic: 'signing',
    to: { userId: request.managerId },
    title,
    body,
    path: `/leases/${request.leaseId}`,
  });
