import { postCharge } from '@/domain/rent/manualEntries';
import * as operations from '@/domain/rent/operations';
import { handle } from '../core/job';
import { announceCharges } from './announceCharges';
import { changeBook } from './books';

export const addCharge = handle(operations.addCharge, (input, context) =>
  changeBook(context, input.leaseId, (book, tx) => announceCharges(tx, book, postCharge(book, input))),
);
