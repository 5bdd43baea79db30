import * as operations from '@/domain/signing/operations';
import { handle } from '../core/job';
import { seatOfLink } from './links';
import { takeSignature } from './takeSignature';

export const signByLink = handle(operations.signByLink, (input, context) =>
  takeSignature(context, input, (tx) => seatOfLink(tx, input.token, context.now)),
);
