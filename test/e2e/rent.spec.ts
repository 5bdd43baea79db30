import { readFileSync } from 'node:fs';
import { newManager } from '@/dev/scenarios/account';
import { draftLease } from '@/dev/scenarios/leases';
import { activeLease, payByHand } from '@/dev/scenarios/rent';
import { signedLease } from '@/dev/scenarios/signing';
import { expect, test } from '../support/browser';
import { confirmSheet, pickDate } from '../support/fields';
import { getFigure, getLedgerRows } from '../support/ledgerPage';
import { runJobOn } from '../support/onlineRent';
import { readPdf } from '../support/pdf';

const LATE_FEE_TERMS = {
  startDate: '2026-04-01',
  rentAmount: 1000_00,
  dueDay: 1,
  graceDays: 5,
  lateFeeType: 'flat',
  lateFeeValue: 50_00,
  deposit: 0,
} as const;

// A past date: the scheduled job then finds no work on the leases of other spec files.
test.beforeEach(({ world }) => world.clock.set('2026-04-01T18:00:00.000Z'));

test('rent of 1,200 from the 16th of a 30-day month is first charged as 600.00, prorated @check-07', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const terms = { startDate: '2026-04-16', rentAmount: 1200_00, dueDay: 1 };
  const lease = await signedLease(world, manager, (await draftLease(world, manager, { terms })).lease);

  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);

  const rentRow = getLedgerRows(page, /^Rent/);
  await expect(rentRow).toHaveText([/Prorated\$600\.00/]);
  await rentRow.click();
  await expect(page.getByRole('dialog')).toContainText('15 of 30 days');
});

test('rent unpaid on day 7 gets one late fee of 50, however often the job runs @check-08', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const draft = await draftLease(world, manager, { terms: LATE_FEE_TERMS });
  const lease = await signedLease(world, manager, draft.lease);

  await runJobOn(world, '2026-04-07');
  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);
  await expect(getLedgerRows(page, 'Late fee')).toHaveText([/Apr 7, 2026\$50\.00/]);

  await world.runJob();
  await page.reload();
  await expect(getLedgerRows(page, 'Late fee')).toHaveCount(1);
  await expect(getFigure(page, 'Balance')).toContainText('$1,050.00');
});

test('recording an on-time check after the late fee withdraws the fee @rent', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const lease = await activeLease(world, manager, { terms: LATE_FEE_TERMS });
  await runJobOn(world, '2026-04-08');
  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);

  await page.getByRole('button', { name: 'Record cash/check' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('$1,000');
  await pickDate(page, 'Date received', '2026-04-03');
  await expect(page.getByRole('group', { name: 'Where it will go' })).toContainText('Late fee withdrawn');
  await page.getByRole('button', { name: 'Record payment' }).click();

  await expect(getLedgerRows(page, 'Late fee withdrawn')).toBeVisible();
  await expect(getFigure(page, 'Balance')).toContainText('$0.00');
});

test('a bounced check restores the balance and adds the returned payment fee @rent', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const lease = await activeLease(world, manager, { terms: { returnedPaymentFee: 25_00 } });
  await payByHand(world, manager, lease, { amount: 1000_00 });
  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);

  await getLedgerRows(page, 'Check payment').click();
  await confirmSheet(page, 'Mark as bounced');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Insufficient funds');
  await confirmSheet(page, 'Mark as bounced');

  await expect(getFigure(page, 'Balance')).toContainText('$1,025.00');
});

test('a payment’s receipt downloads as a numbered PDF @rent', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  const lease = await activeLease(world, manager);
  await payByHand(world, manager, lease, { amount: 400_00 });
  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);

  await getLedgerRows(page, 'Check payment').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    confirmSheet(page, 'Download receipt'),
  ]);

  const { text } = await readPdf({ base64: readFileSync(await download.path(), 'base64') });
  expect(text).toMatch(/No\. \w{6}-0001.*\$400\.00/);
});
