import type { Page } from '@playwright/test';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { allowAi, draftLease } from '@/dev/scenarios/leases';
import { payOnline, setUpPayouts } from '@/dev/scenarios/payments';
import { changeSale, makePro, receiptFor } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease } from '@/dev/scenarios/rent';
import { joinedTenant } from '@/dev/scenarios/tenants';
import type { Actor, World } from '@/dev/world/world';
import { propertiesHeld } from '@/domain/plan/queries';
import { expect, test } from '../support/browser';
import { clickButton, fillFields, getTextbox } from '../support/controls';
import { pickOption, shown } from '../support/fields';
import { getFigure } from '../support/ledgerPage';
import { runJobOn } from '../support/onlineRent';
import { answerSteps } from '../support/wizard';

const getUpgradeSheet = (page: Page) => page.getByRole('dialog', { name: 'Upgrade to continue' });
const countProperties = async (world: World, manager: Actor) =>
  (await world.store.totals(propertiesHeld({ ownerId: manager.uid }))).count;

async function createManagerAtPropertyLimit(world: World) {
  const manager = await newManager(world);
  for (const name of ['Maple Duplex', 'Birch Court']) await addProperty(world, manager, { name });
  return manager;
}

async function submitPropertyForm(page: Page) {
  await fillFields(page, { Name: 'Cedar House', Address: '18 Cedar Avenue, Austin, TX 78702' });
  await pickOption(page, 'State', 'Texas');
  await clickButton(page, 'Save property');
}

test('a third property on the free plan shows the upgrade prompt and is not saved @check-02', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await createManagerAtPropertyLimit(world);
  await signIn(page, manager.email, '/properties/new');

  await submitPropertyForm(page);

  await expect(getUpgradeSheet(page)).toContainText('The Free plan holds 2 properties');
  await getUpgradeSheet(page).getByRole('button', { name: 'Close' }).click();
  await expect(getTextbox(page, 'Name')).toHaveValue('Cedar House');
  expect(await countProperties(world, manager)).toBe(2);
});

test('buying Pro at the prompt saves the third property @plan', async ({ page, world, signIn }) => {
  const manager = await createManagerAtPropertyLimit(world);
  await signIn(page, manager.email, '/properties/new');

  await submitPropertyForm(page);
  await clickButton(page, 'Get Pro for $149.99 a year');

  await expect(page.getByRole('heading', { name: 'Cedar House' })).toBeVisible();
  expect(await countProperties(world, manager)).toBe(3);
});

test('the fourth generation prompts, and buying a pack completes it @plan', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { property, unit } = await addProperty(world, manager);
  await allowAi(world, manager);
  for (let count = 0; count < 3; count++) {
    await draftLease(world, manager, { unitId: unit.id, useAi: true, ready: false });
  }
  await signIn(page, manager.email, `/leases/new?propertyId=${property.id}`);
  await expect(shown(page, 'No free lease generations left this month')).toBeVisible();

  await answerSteps(page, { parties: { 'Full legal name': 'Ada Lindqvist', 'E-mail': uniqueEmail('ada') } });
  await clickButton(page, 'Create draft');
  await expect(getUpgradeSheet(page)).toContainText('this month’s 3 free lease generations');
  await page.getByRole('radio', { name: '10 lease generations' }).click();
  await clickButton(page, 'Buy the pack for $9.99');

  await expect(page).toHaveURL(/\/document$/);
  await page.goto('/plan');
  await expect(shown(page, '9 left in packs')).toBeVisible();
});

test('a purchase paid for while the app was closed is granted on the next start @plan', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  await receiptFor(world, manager, 'pro_monthly');

  await signIn(page, manager.email, '/plan');

  await expect(page.getByRole('heading', { name: 'Pro monthly' })).toBeVisible();
});

test('retrying a purchase whose response was lost charges once @plan', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  await signIn(page, manager.email, '/plan');
  await world.desk('/store/next', { outcome: 'crash' });
  await clickButton(page, /^Buy 10 lease reviews/);
  await expect(shown(page, 'We could not reach the store')).toBeVisible();

  await clickButton(page, /^Buy 10 lease reviews/);

  await expect(shown(page, '10 left in packs')).toBeVisible();
  expect(await world.desk(`/store/sales?accountId=${manager.uid}`)).toHaveLength(1);
});

test('after Pro lapses with five properties, all five still collect rent @plan', async ({
  page,
  world,
  signIn,
}) => {
  // A past date: the scheduled job then finds no work on the leases of other spec files.
  world.clock.set('2025-12-20T18:00:00.000Z');
  const manager = await newManager(world);
  const [receipt] = await Promise.all([makePro(world, manager), setUpPayouts(world, manager)]);
  const tenancies = await Promise.all(
    ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm'].map(async (name) => {
      const { unit } = await addProperty(world, manager, { name: `${name} Court` });
      const lease = await activeLease(world, manager, { unitId: unit.id, billFrom: '2026-01-01' });
      return { lease, tenant: await joinedTenant(world, manager, lease.id) };
    }),
  );
  await changeSale(world, receipt, 'lapse');
  await runJobOn(world, '2025-12-22');

  await runJobOn(world, '2026-01-01');
  await Promise.all(tenancies.map(({ lease, tenant }) => payOnline(world, tenant, lease.id)));

  await signIn(page, manager.email, '/payments');
  await expect(getFigure(page, 'Collected this month')).toContainText('$5,000.00');
  await expect(page.getByRole('link', { name: /Court.*Paid up/ })).toHaveCount(5);
  await page.goto('/plan');
  await expect(shown(page, '5 of 2')).toBeVisible();
});
