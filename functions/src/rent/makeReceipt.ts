import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/rent/operations';
import { findPayment } from '@/domain/rent/payments';
import { todayIn } from '@/domain/values/dates';
import { handle } from '../core/job';
import { makePdf, pdfFile } from '../pdf/makePdf';
import { sharedLedger } from './books';
import { receiptSheet } from './receipt';

export const makeReceipt = handle(operations.makeReceipt, async ({ leaseId, paymentId }, context) => {
  const { lease, ledger } = await sharedLedger(context, leaseId);
  const payment = findPayment(ledger, paymentId);
  if (!payment.receiptNumber) throw new AppError('receipt_not_ready');
  const sheet = receiptSheet(lease, ledger, payment, todayIn(lease.timeZone, context.now));
  return pdfFile(`Receipt ${payment.receiptNumber}`, await makePdf(sheet));
});
