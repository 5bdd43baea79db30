import * as operations from '@/domain/tenancy/operations';
import { handle } from '../core/job';
import { pdfFile } from '../pdf/makePdf';
import { sharedLedger } from '../rent/books';
import { STATEMENT_TITLE, renderStatementPdf } from './depositStatement';

export const makeDepositStatement = handle(operations.makeDepositStatement, async ({ leaseId }, context) => {
  const { lease, ledger } = await sharedLedger(context, leaseId);
  return pdfFile(`${STATEMENT_TITLE} ${lease.title}`, await renderStatementPdf(context.store, lease, ledger));
});
