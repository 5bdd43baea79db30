import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { CARDS, payableLease } from '@/dev/scenarios/payments';
import { activeLease, billedLease } from '@/dev/scenarios/rent';
import { expect, test } from '../support/browser';
import { clickButton } from '../support/controls';
import { shown } from '../support/fields';
import { outForSignature } from '../support/signing';
import { signTyped } from '../support/signingPage';

const UNREACHABLE_MESSAGE = 'We could not reach Leasemoor';
const PAY_BUTTON = 'Continue to pay $1,000.00';

async function runCrashingBackend(request) {
  const args = ['--import', 'tsx', 'test/support/crashingBackend.process.ts', JSON.stringify(request)];
  const [, signal] = await once(spawn('node', args, { stdio: 'inherit' }), 'exit');
  expect(signal).toBe('SIGKILL');
}

/** Runs `userAction`, sending its call to `operation` to a server process that is killed after its first commit. */
async function crashServerDuring(page, { operation, uid = null }, userAction) {
  let onIntercepted;
  const interceptedRoute = new Promise((resolve) => (onIntercepted = resolve));
  await page.route('**/us-central1/*', (route) =>
    route.request().postDataJSON()?.data.operation === operation ? onIntercepted(route) : route.fallback(),
  );
  await userAction();
  const route = await interceptedRoute;
  await runCrashingBackend({ ...route.request().postDataJSON().data, uid });
  await route.abort('connectionreset');
  await page.unrouteAll();
}

test.beforeEach(({ world }) => world.clock.set('2025-03-01T18:00:00.000Z'));

test('a server crash during signing is reported, and the retry stores one signature @faults', async ({
  page,
  world,
}) => {
  const { link, current } = await outForSignature(world);
  await page.goto(link);
  await clickButton(page, 'Review and sign');

  await crashServerDuring(page, { operation: 'signByLink' }, () => signTyped(page));
  await expect(shown(page, UNREACHABLE_MESSAGE)).toBeVisible();
  await clickButton(page, 'Sign lease');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await current()).events.filter(({ type }) => type === 'signed')).toHaveLength(1);
});

test('a server crash during payment is reported, and the retry collects once @faults', async ({
  page,
  world,
  signIn,
}) => {
  const { tenant, lease, service } = await payableLease(world);
  await signIn(page, tenant.email, `/leases/${lease.id}/pay`);
  await page.getByRole('radio', { name: 'Card' }).click();

  await crashServerDuring(page, { operation: 'startPayment', uid: tenant.uid }, () =>
    clickButton(page, PAY_BUTTON),
  );
  await expect(shown(page, UNREACHABLE_MESSAGE)).toBeVisible();
  await clickButton(page, PAY_BUTTON);
  await page.getByRole('textbox', { name: /^Card number/ }).fill(CARDS.good);
  await clickButton(page, /^Pay \$/);

  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible();
  expect(await service.control('charges')).toHaveLength(1);
  expect((await billedLease(world, lease.id)).billing.balance).toBe(0);
});

test('a server crash during the rent run loses no charge or reminder @faults', async ({ world }) => {
  const tenant = { name: 'Ada Lindqvist', email: uniqueEmail('ada'), phone: '' };
  const lease = await activeLease(world, await newManager(world), { tenants: [tenant] });
  world.clock.set('2025-04-02T18:00:00.000Z');

  await runCrashingBackend({});
  await Promise.all([world.runJob(), world.runJob()]);

  expect((await billedLease(world, lease.id)).billing.balance).toBe(2 * lease.rentAmount);
  expect(await world.mailbox.all(tenant.email)).toHaveLength(1);
});

test('a payment service outage is reported and creates no payment @faults', async ({
  page,
  world,
  signIn,
}) => {
  const { tenant, lease, service } = await payableLease(world);
  await signIn(page, tenant.email, `/leases/${lease.id}/pay`);
  await page.getByRole('radio', { name: 'Card' }).click();

  await service.control('api', 'down');
  await clickButton(page, PAY_BUTTON);

  await expect(shown(page, 'The payment service is not answering')).toBeVisible();
  await service.control('api', 'up');
  expect((await billedLease(world, lease.id)).billing.balance).toBe(lease.rentAmount);
});

test('a mail outage during sign-in is reported @faults', async ({ page, world }) => {
  await world.mailbox.setServer('down');
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(uniqueEmail('dana'));

  await clickButton(page, 'Send me a link');

  await expect(page.getByRole('alert')).toContainText(/could not send/i);
});
