import { rearrange } from '@/domain/rent/book';
import * as operations from '@/domain/rent/operations';
import { handle } from '../core/job';
import { changeBook } from './books';

export const setOnlinePayments = handle(operations.setOnlinePayments, ({ leaseId, mode }, context) =>
  changeBook(context, leaseId, (book) => rearrange(book, { onlinePayments: mode })),
);
