import { defineMail } from '../outgoing/defineMail';
import type { Letter } from '../outgoing/letter';

const WHAT_STAYS =
  'Signed leases and their audit trails, screening consents and notices, and the other party’s ledger with the name on the lease are kept, because they are that party’s records too and the law requires some of them.';

const WORDS = {
  begun: {
    subject: 'Your Leasemoor account is closed',
    paragraphs: [
      'You asked us to delete your data. That will be done within 30 days, and usually within a day. We will write once more when it is.',
      'If you subscribe to Pro, cancel it in your app store: closing the account does not.',
    ],
  },
  done: {
    subject: 'Your Leasemoor data has been deleted',
    paragraphs: ['We have deleted your data, as you asked.', WHAT_STAYS],
  },
};

export const deletionMail = defineMail<{ to: Letter['to']; stage: keyof typeof WORDS }>({
  kind: 'deletion',
  write: ({ to, stage }) => ({ to, heading: WORDS[stage].subject, ...WORDS[stage] }),
});
