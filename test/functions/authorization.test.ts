import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { sharedLease } from '@/dev/scenarios/inbox';
import { makePro } from '@/dev/scenarios/plan';
import { activeLease } from '@/dev/scenarios/rent';
import { rentTerms } from '@/dev/scenarios/rentTerms';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { handlers } from '@/functions/src/jobs';
import { exportDatabase } from '../support/database';
import { createPopulatedAccount } from '../support/populatedAccount';
import { buildSampleInput } from '../support/schemas';
import { useWorld } from '../support/world';

const world = useWorld();

/** Operations that take no record id and may succeed for any caller with the required access level. */
const CALLER_SCOPED = [
  'addLessor',
  'downloadMyData',
  'forgetDevice',
  'getScreeningAgency',
  'readLeaseFile',
  'registerDevice',
  'requestSignInLink',
  'requestSignedCopies',
  'setUpManager',
  'setUpTenant',
  'verifyCertificate',
  'deleteMyData',
];

/** Error codes that reject a caller, token, code or receipt. `invalid` is absent: it would mean a bad test input. */
const REJECTION_CODE = /^(not_found|link_\w+|\w+_link_\w+|invite_\w+|receipt_\w+)$/;

// Sorting by index in CALLER_SCOPED runs deleteMyData last, since it removes the caller's account.
const OPERATIONS = [...handlers.values()]
  .map(({ operation }) => operation)
  .sort((a, b) => CALLER_SCOPED.indexOf(a.name) - CALLER_SCOPED.indexOf(b.name));

const callers = {};
let ownerId, fieldValues, initialRecords;

async function readOwnerRecords() {
  const records = Object.values(await exportDatabase(world)).flat();
  return records.filter((record) => JSON.stringify(record).includes(ownerId));
}

beforeAll(async () => {
  const { manager, draft, recordIds } = await createPopulatedAccount(world);
  const otherLease = await activeLease(world, manager);
  callers['signed out'] = world.visitor;
  callers['the tenant of another lease'] = await joinedTenant(world, manager, otherLease.id);
  callers['another manager'] = (await sharedLease(world)).manager;
  await makePro(world, callers['another manager']);

  const today = world.clock.now().slice(0, 10);
  ownerId = manager.uid;
  fieldValues = {
    ...recordIds,
    ...Object.fromEntries(
      ['date', 'dueDate', 'from', 'to', 'billFrom', 'startDate'].map((field) => [field, today]),
    ),
    requestId: randomUUID(),
    token: 'ExponentPushToken[never-issued]',
    email: 'someone@example.test',
    country: 'US',
    currency: 'USD',
    jurisdiction: 'US-TX',
    timeZone: 'America/Chicago',
    shownHash: draft.version.sha256,
    answers: draft.drafting.answers,
    terms: rentTerms({ startDate: today }),
    useAi: false,
    base64: btoa('Sample'),
  };
  initialRecords = await readOwnerRecords();
});

async function callOperation(callerName, operation) {
  const code = operation.name === 'verifyCertificate' ? 'AAAA-BBBB-CCCC-DDDD' : 'AAAAA-BBBBB';
  const input = buildSampleInput(operation.input, { ...fieldValues, code });
  try {
    return { output: await callers[callerName].call(operation, input), errorCode: 'none' };
  } catch (error) {
    if (error.code === 'invalid') throw new Error(`Invalid test input: ${JSON.stringify(error.details)}`);
    return { output: null, errorCode: error.code };
  }
}

function getExpectedError(callerName, { name, access }) {
  if (callerName === 'signed out' && access !== 'public') return /^signed_out$/;
  if (callerName === 'the tenant of another lease' && access === 'manager') return /^forbidden$/;
  return CALLER_SCOPED.includes(name) ? null : REJECTION_CODE;
}

const CASES = ['signed out', 'another manager', 'the tenant of another lease'].flatMap((callerName) =>
  OPERATIONS.map((operation) => ({
    callerName,
    operation,
    expectedError: getExpectedError(callerName, operation),
  })),
);

describe('operations that reference a manager’s records', () => {
  test.each(CASES.filter(({ expectedError }) => expectedError))(
    '$operation.name rejects $callerName',
    async ({ callerName, operation, expectedError }) => {
      expect((await callOperation(callerName, operation)).errorCode).toMatch(expectedError);
    },
  );

  test('the rejected calls changed none of those records', async () => {
    expect(await readOwnerRecords()).toEqual(initialRecords);
  });
});

describe('caller-scoped operations', () => {
  test.each(CASES.filter(({ expectedError }) => !expectedError))(
    '$operation.name returns nothing of the lease to $callerName',
    async ({ callerName, operation }) => {
      const { output } = await callOperation(callerName, operation);
      expect(JSON.stringify(output)).not.toContain(fieldValues.leaseId);
    },
  );
});
