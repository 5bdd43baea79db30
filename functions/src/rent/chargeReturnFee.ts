import { addReturnFee } from '@/domain/rent/corrections';
import * as operations from '@/domain/rent/operations';
import { handle } from '../core/job';
import { announceCharges } from './announceCharges';
import { changeBook } from './books';

export const chargeReturnFee = handle(operations.chargeReturnFee, ({ leaseId, paymentId }, context) =>
  changeBook(context, leaseId, (book, tx) => announceCharges(tx, book, addReturnFee(book, paymentId))),
);
