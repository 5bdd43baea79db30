import { signInLinks, users } from '@/domain/account/records';
import * as applying from '@/domain/applications/records';
import { calcResults } from '@/domain/calculators/records';
import { reviews, reviewTexts } from '@/domain/copilot/records';
import type { Collection, Identified } from '@/domain/data/collection';
import { outgoingByNextAttempt } from '@/domain/data/queries';
import { attemptCounts, outgoing } from '@/domain/data/records';
import { draftings, leases, leaseVersions, officialTexts, reminders } from '@/domain/leases/records';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { messages, readMarkers, threads } from '@/domain/messages/records';
import { notifications, pushTickets, pushTokens } from '@/domain/notifications/records';
import * as paying from '@/domain/payments/records';
import { plans, purchases } from '@/domain/plan/records';
import { mentions } from '@/domain/privacy/masking';
import { having } from '@/domain/privacy/queries';
import { deletions, type Deletion } from '@/domain/privacy/records';
import { lessors, properties, units } from '@/domain/properties/records';
import { adjustments, charges, incomeTotals, ledgers, monthlyIncome, payments } from '@/domain/rent/records';
import { expenses } from '@/domain/reports/records';
import { auditEvents, pdfChunks, signatureRequests, signers, signingLinks } from '@/domain/signing/records';
import { templates } from '@/domain/templates/records';
import { invites, tenants } from '@/domain/tenants/records';
import { forEachMatching } from '../core/forEachMatching';
import type { Context } from '../core/job';
import { forgetPayments } from '../payments/forgetPayments';
import { deleteSignIn } from './deleteMyData';
import { eraseMatching } from './eraseMatching';
import { leaveAsManager } from './leaveAsManager';
import { leaveAsParty } from './leaveAsParty';

interface Rule {
  /** Stored once the rule has been applied, so it never changes. */
  name: string;
  covers: Collection[];
  /** Must be safe to repeat. */
  erase(context: Context, deletion: Deletion): Promise<void>;
}

/** Stands where an account's id was. No account can have it. */
const NOBODY = 'deleted';

/** Every record whose field names the account is deleted, with its pictures. */
const deletedBy = <Row extends Identified>(
  collection: Collection<Row>,
  ...fields: (keyof Row & string)[]
): Rule => ({
  name: collection.name,
  covers: [collection],
  async erase(context, { id }) {
    for (const field of fields) await eraseMatching(context, having(collection, field, id));
  },
});

const signIn: Rule = {
  name: 'signIn',
  covers: [users, signInLinks],
  async erase(context, { id, person }) {
    await deleteSignIn(context.auth, id);
    await context.store.transact((tx) => tx.delete(users, id));
    if (person) await eraseMatching(context, having(signInLinks, 'email', person.email));
  },
};

/** An attempt ties a late refund or dispute to the other party's ledger, so only its payer's account goes. */
const onlinePayments: Rule = {
  name: 'onlinePayments',
  covers: [paying.payoutAccounts, paying.autopays, paying.autopaySetups, paying.paymentAttempts],
  async erase(context, deletion) {
    await forgetPayments(context, deletion.id);
    await forEachMatching(context.store, having(paying.paymentAttempts, 'payerId', deletion.id), ({ id }) =>
      context.store.transact((tx) => tx.update(paying.paymentAttempts, id, { payerId: NOBODY })),
    );
  },
};

/** A subscription may be restored to a new account. A pack's bare id stays, or its receipt could be spent twice. */
const storePurchases: Rule = {
  name: purchases.name,
  covers: [purchases],
  erase: ({ store }, deletion) =>
    forEachMatching(store, having(purchases, 'ownerId', deletion.id), ({ id, expiresAt }) =>
      store.transact((tx) =>
        expiresAt
          ? tx.delete(purchases, id)
          : tx.update(purchases, id, { ownerId: NOBODY, receipt: '', checkAt: null }),
      ),
    ),
};

const unsentMail: Rule = {
  name: outgoing.name,
  covers: [outgoing],
  async erase(context, { person }) {
    if (person)
      await eraseMatching(context, outgoingByNextAttempt({}), (item) => mentions(item, [person.email]));
  },
};

const LEASE_RECORDS = [leases, leaseVersions, signatureRequests, signers, auditEvents, signingLinks];
const LEDGER_RECORDS = [ledgers, charges, payments, adjustments];
const APPLICATIONS = [applying.applications, applying.applicationDrafts, applying.applicationTokens];

/**
 * In order. Money stops first; messages go before threads are summarized again; and tenants are told that
 * billing has stopped while their addresses are still known.
 */
export const DELETION_RULES: Rule[] = [
  signIn,
  onlinePayments,
  { name: 'asManager', covers: [...LEASE_RECORDS, ...LEDGER_RECORDS], erase: leaveAsManager },
  deletedBy(messages, 'senderId', 'managerId'),
  { name: 'asParty', covers: [...LEASE_RECORDS, ...APPLICATIONS], erase: leaveAsParty },
  deletedBy(maintenanceRequests, 'requesterId', 'managerId'),
  deletedBy(threads, 'managerId'),
  deletedBy(readMarkers, 'userId'),
  deletedBy(notifications, 'userId'),
  deletedBy(pushTokens, 'userId'),
  deletedBy(applying.applicationLinks, 'managerId'),
  deletedBy(applying.applicationDrafts, 'managerId'),
  deletedBy(applying.applications, 'managerId'),
  deletedBy(invites, 'managerId'),
  deletedBy(tenants, 'managerId'),
  deletedBy(draftings, 'managerId'),
  deletedBy(officialTexts, 'managerId'),
  deletedBy(reminders, 'managerId'),
  deletedBy(templates, 'ownerId'),
  deletedBy(reviewTexts, 'managerId'),
  deletedBy(reviews, 'managerId'),
  deletedBy(incomeTotals, 'managerId'),
  deletedBy(monthlyIncome, 'managerId'),
  deletedBy(expenses, 'ownerId'),
  deletedBy(calcResults, 'ownerId'),
  deletedBy(units, 'ownerId'),
  deletedBy(properties, 'ownerId'),
  deletedBy(lessors, 'managerId'),
  deletedBy(plans, 'ownerId'),
  storePurchases,
  unsentMail,
];

/** The collections that a deletion leaves alone, and why. */
export const UNTOUCHED: [Collection, string][] = [
  [pdfChunks, 'A signed PDF belongs to every party.'],
  [applying.screeningRecords, 'The FCRA’s five years for claims outlast a deletion.'],
  [paying.retiredMethods, 'It is the queue that removes saved methods at the payment service.'],
  [pushTickets, 'They name nobody and last an hour.'],
  [attemptCounts, 'They name nobody and last an hour.'],
  [deletions, 'Each removes itself when it is finished.'],
];
