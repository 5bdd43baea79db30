import { randomUUID } from 'node:crypto';
import { screeningRecords, type Application, type ScreeningRecord } from '@/domain/applications/records';
import type { CallContext } from '../core/job';
import type { Transaction } from '../core/transaction';
import { visitOf } from '../signing/visitOf';

type Content = Pick<ScreeningRecord, 'kind' | 'name' | 'email' | 'wording'>;

export const keepRecord = (
  tx: Transaction,
  context: CallContext<'public'>,
  { id, managerId }: Application,
  content: Content,
) =>
  tx.create(screeningRecords, {
    id: randomUUID(),
    managerId,
    applicationId: id,
    ...content,
    ...visitOf(context),
  });
