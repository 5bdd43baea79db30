import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';
import { declaredInDomain } from '@/dev/build/declaredInDomain';
import { useRules } from '../support/rules';

const rules = useRules();
const PEOPLE = { owner: 'owner', rival: 'rival', tenant: 'tenant', signedOut: null };

const byManager = where('managerId', '==', 'owner');
const byOwner = where('ownerId', '==', 'owner');
const byLease = where('leaseId', '==', 'lease');

const owners = { get: ['owner'], list: ['owner'], filters: [byOwner] };
const managers = { ...owners, filters: [byManager] };
const shared = { get: ['owner', 'tenant'], list: ['owner', 'tenant'], filters: [byLease] };
const serverOnly = {};

/** Who may do what with a record of the manager "owner". Anything not named is refused. */
const ACCESS = {
  users: { id: 'owner', get: ['owner'] },
  plans: { id: 'owner', get: ['owner'] },
  notifications: { ...owners, filters: [where('userId', '==', 'owner')] },
  properties: owners,
  units: owners,
  templates: { ...owners, delete: ['owner'] },
  expenses: { ...owners, delete: ['owner'] },
  calcResults: { ...owners, delete: ['owner'] },
  lessors: managers,
  tenants: managers,
  leaseVersions: managers,
  draftings: managers,
  reminders: managers,
  reviews: managers,
  reviewTexts: { get: ['owner'] },
  signatureRequests: managers,
  signers: managers,
  auditEvents: managers,
  applicationLinks: managers,
  applications: managers,
  screeningRecords: managers,
  incomeTotals: managers,
  monthlyIncome: managers,
  payoutAccounts: managers,
  leases: { ...shared, id: 'lease', filters: [byManager, where('memberIds', 'array-contains', 'tenant')] },
  ledgers: { id: 'lease', get: shared.get },
  threads: {
    ...shared,
    id: 'lease',
    filters: shared.get.map((uid) => where('participantIds', 'array-contains', uid)),
  },
  charges: shared,
  payments: shared,
  adjustments: shared,
  messages: shared,
  maintenanceRequests: shared,
  paymentAttempts: { get: ['tenant'] },
  autopays: { ...shared, filters: [byManager, where('payerId', '==', 'tenant')] },
  applicationDrafts: serverOnly,
  applicationTokens: serverOnly,
  attemptCounts: serverOnly,
  autopaySetups: serverOnly,
  invites: serverOnly,
  officialTexts: serverOnly,
  outgoing: serverOnly,
  deletions: serverOnly,
  pdfChunks: serverOnly,
  purchases: serverOnly,
  pushTickets: serverOnly,
  pushTokens: serverOnly,
  readMarkers: serverOnly,
  retiredMethods: serverOnly,
  signInLinks: serverOnly,
  signingLinks: serverOnly,
};

const RECORD = {
  managerId: 'owner',
  ownerId: 'owner',
  userId: 'owner',
  payerId: 'tenant',
  leaseId: 'lease',
  memberIds: ['tenant'],
  participantIds: ['owner', 'tenant'],
  status: 'active',
  signedVersionId: 'signed',
};

const allowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoCan(attempts) {
  const able = [];
  // The owner goes last, so that the record is still there when the others try to delete it.
  for (const [person, uid] of Object.entries(PEOPLE).reverse()) {
    const outcomes = await Promise.all([attempts(rules.as(uid), uid)].flat().map(allowed));
    if (outcomes.includes(true)) able.unshift(person);
  }
  return able;
}

beforeAll(() =>
  rules.seed({
    'leaseVersions/signed': RECORD,
    ...Object.fromEntries(
      Object.entries(ACCESS).map(([name, { id = 'record' }]) => [`${name}/${id}`, { ...RECORD, id }]),
    ),
  }),
);

test('every collection is in the table', async () => {
  const declared = await declaredInDomain('collection');
  expect(Object.keys(ACCESS).sort()).toEqual(declared.map(({ name }) => name).sort());
});

// What an owner may write, field by field, is tested beside this file. Here nobody may forge or take a record.
describe.concurrent('read, list, create, update and delete', () => {
  test.each(Object.entries(ACCESS))(
    '%s',
    async (name, { id = 'record', filters = [byManager, byOwner, byLease], ...expected }) => {
      expect({
        get: await whoCan((db) => getDoc(doc(db, name, id))),
        list: await whoCan((db) => filters.map((filter) => getDocs(query(collection(db, name), filter)))),
        listAll: await whoCan((db) => getDocs(collection(db, name))),
        create: await whoCan((db) => setDoc(doc(db, name, 'new-record'), { ...RECORD, id: 'new-record' })),
        update: await whoCan((db, uid) => updateDoc(doc(db, name, id), { managerId: uid, status: 'paid' })),
        delete: await whoCan((db) => deleteDoc(doc(db, name, id))),
      }).toEqual({ get: [], list: [], listAll: [], create: [], update: [], delete: [], ...expected });
    },
  );
});

test('a tenant reads the signed version, and no other', async () => {
  expect(await whoCan((db) => getDoc(doc(db, 'leaseVersions/signed')))).toEqual(['owner', 'tenant']);
});
