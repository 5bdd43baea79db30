import * as operations from '@/domain/signing/operations';
import { signaturesOfAddress } from '@/domain/signing/queries';
import { signatureRequests } from '@/domain/signing/records';
import { handle } from '../core/job';
import { limitRate } from '../core/limitRate';
import { copyMail } from './mail/copyMail';

const LATEST_LEASES = 10;
const ASKS_PER_ADDRESS_PER_HOUR = 3;

/** It answers the same whether or not the address has signed anything. */
export const requestSignedCopies = handle(operations.requestSignedCopies, async ({ email }, context) => {
  const { store } = context;
  await limitRate(context, ['signedCopies', email], ASKS_PER_ADDRESS_PER_HOUR);
  const signed = await store.list(signaturesOfAddress({ email, status: 'signed' }), { limit: LATEST_LEASES });
  const names = new Map(signed.map(({ requestId, name }) => [requestId, name]));
  const requests = await store.getMany(signatureRequests, [...names.keys()]);
  await store.transact((tx) => {
    for (const request of requests) {
      if (request?.pdf)
        tx.send(copyMail, { requestId: request.id, to: { name: names.get(request.id) ?? '', email } });
    }
  });
});
