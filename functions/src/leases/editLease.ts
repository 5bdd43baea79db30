import { applyEdit } from '@/domain/leases/applyEdit';
import { editLease } from '@/domain/leases/operations';
import { handle } from '../core/job';
import { revise } from './versions';

export const editLeaseHandler = handle(editLease, ({ versionId, edit }, context) =>
  revise(context, versionId, (base) => applyEdit(base, edit)),
);
