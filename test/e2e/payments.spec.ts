import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { BANK_ACCOUNTS, CARDS, payableLease } from '@/dev/scenarios/payments';
import { activeLease } from '@/dev/scenarios/rent';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { emailPayoutLink } from '@/domain/payments/operations';
import { addLessor } from '@/domain/properties/operations';
import { expect, test } from '../support/browser';
import { getButton } from '../support/controls';
import { shown } from '../support/fields';
import { getFigure } from '../support/ledgerPage';
import { runJobOn } from '../support/onlineRent';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });
const getPaymentRows = (page: Page) => page.getByRole('group', { name: 'Payments' }).getByRole('button');

/** Submits the payment service's hosted page with a card or bank account number. */
async function submitCheckout(page: Page, number: string) {
  await page.getByRole('textbox', { name: /^(Card|Account) number/ }).fill(number);
  await getButton(page, /^(Pay \$|Save$)/).click();
}

// A past date: the scheduled job then finds no work on the leases of other spec files.
test.beforeEach(({ world }) => world.clock.set('2026-02-01T18:00:00.000Z'));

test('a card payment succeeds, shows a receipt and brings the balance to 0 @check-09', async ({
  page,
  world,
  signIn,
}) => {
  const { tenant } = await payableLease(world);
  await signIn(page, tenant.email);

  await getButton(page, 'Pay rent').click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await getButton(page, 'Continue to pay $1,000.00').dblclick();
  await submitCheckout(page, CARDS.good);

  await expect(getHeading(page, 'Payment received')).toBeVisible();
  await expect(shown(page, /^\w{6}-0001$/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getFigure(page, 'Balance')).toContainText('$0.00');
  await expect(getPaymentRows(page)).toHaveText([/Card payment.*\$1,000\.00/s]);
});

test('a declined card fails and leaves the balance unchanged @check-09', async ({ page, world, signIn }) => {
  const { tenant, lease } = await payableLease(world);
  await signIn(page, tenant.email, `/leases/${lease.id}/pay`);

  await page.getByRole('radio', { name: 'Card' }).click();
  await getButton(page, 'Continue to pay $1,000.00').click();
  await submitCheckout(page, CARDS.declined);
  await expect(page.getByRole('alert')).toHaveText('Your card was declined.');
  await page.getByRole('link', { name: 'Back to Leasemoor' }).click();

  await expect(getHeading(page, 'Payment failed')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getFigure(page, 'Balance')).toContainText('$1,000.00');
  await expect(getPaymentRows(page)).toHaveText([/Card payment.*Failed/s]);
});

test('payout onboarding makes Pay appear for the tenant @payments', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  const manager = await newManager(world);
  const tenant = await joinedTenant(world, manager, (await activeLease(world, manager)).id);
  const tenantPage = await newDevice();
  await signIn(tenantPage, tenant.email);
  await expect(shown(tenantPage, 'cannot be paid online')).toBeVisible();
  await expect(getButton(tenantPage, 'Pay rent')).toBeHidden();

  await signIn(page, manager.email);
  await page.getByRole('link', { name: 'Set up payouts' }).click();
  await getButton(page, 'Set up payouts').click();
  await getButton(page, 'Agree and submit').click();
  await expect(shown(page, /^Ready$/)).toBeVisible();

  await tenantPage.reload();
  await expect(getButton(tenantPage, 'Pay rent')).toBeVisible();
});

test('an owner without an account onboards from the e-mailed link @payments', async ({ page, world }) => {
  const manager = await newManager(world);
  const owner = {
    name: 'Olive Park',
    email: uniqueEmail('olive'),
    phone: '',
    noticeAddress: '',
    country: 'US',
  };
  const { lessorId } = await manager.call(addLessor, { ...owner, requestId: randomUUID() });
  await manager.call(emailPayoutLink, { lessorId });

  await page.goto((await world.mailbox.latest(owner.email, /payouts/)).link);
  await getButton(page, 'Set up payouts').click();
  await getButton(page, 'Agree and submit').click();

  await expect(shown(page, /^Ready$/)).toBeVisible();
});

test('a bank debit goes pending, then fails, and the balance returns @payments', async ({
  page,
  world,
  signIn,
}) => {
  const { tenant, lease, service } = await payableLease(world);
  await signIn(page, tenant.email, `/leases/${lease.id}/pay`);

  await page.getByRole('radio', { name: 'Another amount' }).click();
  await page.getByRole('textbox', { name: 'Amount to pay' }).fill('600');
  await getButton(page, 'Continue to pay $600.00').click();
  await submitCheckout(page, BANK_ACCOUNTS.noFunds);
  await expect(getHeading(page, 'Payment processing')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getFigure(page, 'Balance')).toContainText('$400.00');
  await expect(getPaymentRows(page)).toHaveText([/Processing/]);

  await service.onLastCharge('settle');

  await expect(getPaymentRows(page)).toHaveText([/Failed/]);
  await expect(getFigure(page, 'Balance')).toContainText('$1,000.00');
});

test('autopay pays the next month’s rent @payments', async ({ page, world, signIn }) => {
  const { tenant } = await payableLease(world, { billFrom: '2026-03-01' });
  await signIn(page, tenant.email);

  await page.getByRole('link', { name: 'Set up autopay' }).click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await page.getByRole('textbox', { name: 'Limit' }).fill('1,100');
  await page.getByRole('checkbox', { name: /up to \$1,100\.00/ }).click();
  await getButton(page, 'Agree and continue').click();
  await submitCheckout(page, CARDS.good);
  await expect(shown(page, 'Autopay is on')).toBeVisible();

  await runJobOn(world, '2026-02-26');
  await runJobOn(world, '2026-03-01');

  await page.goto('/');
  await expect(getPaymentRows(page)).toHaveText([/Card paymentMar 1, 2026.*\$1,000\.00/s]);
  await expect(getFigure(page, 'Balance')).toContainText('$0.00');
});
