import { postAdjustment } from '@/domain/rent/manualEntries';
import * as operations from '@/domain/rent/operations';
import { handle } from '../core/job';
import { changeBook } from './books';

export const adjustBalance = handle(operations.adjustBalance, (input, context) =>
  changeBook(context, input.leaseId, (book) => postAdjustment(book, input)),
);
