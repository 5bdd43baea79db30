import { users, type User } from '@/domain/account/records';
import {
  applicationDrafts,
  applicationLinks,
  applications,
  screeningRecords,
} from '@/domain/applications/records';
import { calcResults } from '@/domain/calculators/records';
import { reviews, reviewTexts } from '@/domain/copilot/records';
import type { Collection, Identified } from '@/domain/data/collection';
import type { Query } from '@/domain/data/query';
import {
  draftings,
  leases,
  leaseVersions,
  officialTexts,
  reminders,
  type Lease,
} from '@/domain/leases/records';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { messages } from '@/domain/messages/records';
import { notifications } from '@/domain/notifications/records';
import { autopays, payoutAccounts } from '@/domain/payments/records';
import { plans } from '@/domain/plan/records';
import { mediaKeysIn } from '@/domain/privacy/mediaKeys';
import { having } from '@/domain/privacy/queries';
import { lessors, properties, units } from '@/domain/properties/records';
import { ledgers } from '@/domain/rent/records';
import { expenses } from '@/domain/reports/records';
import { auditEvents, signatureRequests, signers } from '@/domain/signing/records';
import { templates } from '@/domain/templates/records';
import { leasesHeldBy } from '@/domain/tenants/queries';
import { tenants } from '@/domain/tenants/records';
import type { Context } from '../core/job';
import { signedPdf } from '../signing/leasePdf';
import { wasSignedHere } from './eraseLease';

interface File {
  path: string;
  /** Null for a picture that the media store no longer has. */
  read(): Promise<Uint8Array | null>;
}

const MANAGED: Collection<Identified & { managerId: string }>[] = [
  lessors,
  tenants,
  leases,
  leaseVersions,
  draftings,
  officialTexts,
  reminders,
  signatureRequests,
  signers,
  auditEvents,
  ledgers,
  payoutAccounts,
  applicationLinks,
  applications,
  screeningRecords,
  reviews,
  reviewTexts,
  maintenanceRequests,
  messages,
];
const OWNED: Collection<Identified & { ownerId: string }>[] = [
  plans,
  properties,
  units,
  templates,
  expenses,
  calcResults,
];
const SHARED_ON_A_LEASE: Collection<Identified & { leaseId: string }>[] = [
  ledgers,
  maintenanceRequests,
  messages,
];
const BY_ADDRESS: Collection<Identified & { email: string }>[] = [
  signers,
  applicationDrafts,
  screeningRecords,
];

const READ_ME = `Your Leasemoor data

about-you/       Your profile, and what you signed, agreed to or applied for
managed/         The records of what you manage
rented/          Each lease that you hold, with its ledger, messages and maintenance
signed-leases/   Signed PDFs with their certificates
pictures/        Photos and signatures, under the names that the records give them

Records are JSON. Money is in the currency's smallest unit, so 120000 USD is $1,200.00. Times are in UTC.
`;

const textFile = (path: string, text: () => string): File => ({
  path,
  read: () => Promise.resolve(Buffer.from(text())),
});

async function* recordFiles<Row extends Identified>(
  { store, services: { media } }: Context,
  folder: string,
  query: Query<Row>,
  shown: (row: Row) => object = (row) => row,
): AsyncGenerator<File> {
  let pages = 0;
  for await (const page of store.pages(query, 100)) {
    const name = `${query.collection.name}${++pages > 1 ? `-${pages}` : ''}`;
    yield textFile(`${folder}/${name}.json`, () => JSON.stringify(page.map(shown), null, 2));
    if (media)
      yield* page
        .flatMap(mediaKeysIn)
        .map((key) => ({ path: `pictures/${key}`, read: () => media.get(key) }));
  }
}

const signedCopies = (context: Context, some: Lease[]) =>
  some.filter(wasSignedHere).map(({ id, title, signatureRequestId }): File => ({
    path: `signed-leases/${title.replace(/[^\p{L}\p{N}]+/gu, ' ').slice(0, 60)} ${id}.pdf`,
    read: async () =>
      signatureRequestId
        ? Buffer.from((await signedPdf(context, signatureRequestId)).base64, 'base64')
        : null,
  }));

/** Everything that a person may read about themselves, always in the same order. Nothing is loaded until read. */
export async function* myFiles(context: Context, { id: uid, email }: User): AsyncGenerator<File> {
  const { store } = context;
  yield textFile('README.txt', () => READ_ME);

  const aboutThem = [
    having(users, 'id', uid),
    having(tenants, 'userId', uid),
    having(notifications, 'userId', uid),
    having(autopays, 'payerId', uid),
    ...BY_ADDRESS.map((collection) => having(collection, 'email', email)),
  ];
  for (const query of aboutThem) yield* recordFiles<Identified>(context, 'about-you', query);
  // Screening results are for the manager alone; the agency gives the applicant the report itself.
  yield* recordFiles(
    context,
    'about-you',
    having(applications, 'email', email),
    ({ offer, form, submittedAt }) => ({ offer, form, submittedAt }),
  );

  for (const lease of await store.list(leasesHeldBy({ memberIds: uid }))) {
    const folder = `rented/${lease.id}`;
    yield* recordFiles(context, folder, having(leases, 'id', lease.id));
    if (lease.signedVersionId)
      yield* recordFiles(context, folder, having(leaseVersions, 'id', lease.signedVersionId));
    for (const collection of SHARED_ON_A_LEASE)
      yield* recordFiles(context, folder, having(collection, 'leaseId', lease.id));
    if (lease.managerId !== uid) yield* signedCopies(context, [lease]);
  }

  for (const collection of OWNED) yield* recordFiles(context, 'managed', having(collection, 'ownerId', uid));
  for (const collection of MANAGED)
    yield* recordFiles(context, 'managed', having(collection, 'managerId', uid));
  for await (const page of store.pages(having(leases, 'managerId', uid))) yield* signedCopies(context, page);
}
