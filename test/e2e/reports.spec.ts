import { readFile } from 'node:fs/promises';
import { newManager } from '@/dev/scenarios/account';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease } from '@/dev/scenarios/rent';
import { addExpenses } from '@/dev/scenarios/reports';
import { expect, test } from '../support/browser';
import { clickButton, fillField } from '../support/controls';
import { chooseFromMenu, confirmSheet, pickOption, shown } from '../support/fields';

test.beforeEach(({ world }) => world.clock.set('2027-04-16T18:00:00.000Z'));

test('a recorded check shows in the ledger and in the month’s income @check-10', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const lease = await activeLease(world, manager);
  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);
  await shown(page, 'Record cash/check').click();
  await fillField(page, 'Amount', '500');
  await page.getByRole('radio', { name: 'Check' }).click();
  await clickButton(page, 'Record payment');
  await expect(page.getByRole('button', { name: /Check payment.*\$500\.00/ })).toBeVisible();

  await page.goto('/reports');
  await expect(page.getByRole('row', { name: 'Apr 2027' }).getByRole('cell')).toHaveText([
    'Apr 2027',
    '$500.00',
    '$0.00',
    '$500.00',
  ]);
});

test('a new expense changes the operating statement @reports', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  await addProperty(world, manager);
  await signIn(page, manager.email, '/reports');
  await page.getByRole('radio', { name: 'Statement' }).click();
  await expect(page.getByLabel('Result lines')).toContainText('Net operating income$0.00');

  await clickButton(page, 'Add expense');
  await pickOption(page, 'Property', 'Maple Duplex');
  await fillField(page, 'Amount', '$1,250.5');
  await pickOption(page, 'Category', 'Repairs');
  await clickButton(page, 'Save expense');

  await expect(page.getByLabel('Operating expenses lines')).toContainText('Repairs$1,250.50');
  await expect(page.getByLabel('Result lines')).toContainText('Net operating income-$1,250.50');
});

test('an expense can be edited and then deleted @reports', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  const { property } = await addProperty(world, manager);
  await addExpenses(world, property, [{ date: '2027-04-02', amount: 80_00 }]);
  await signIn(page, manager.email, '/expenses');

  await page.getByRole('link', { name: '$80.00' }).click();
  await fillField(page, 'Amount', '95');
  await clickButton(page, 'Save expense');
  await page.getByRole('link', { name: '$95.00' }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue(/^95/);
  await chooseFromMenu(page, 'Delete');
  await confirmSheet(page, 'Delete');
  await expect(shown(page, 'No expenses yet')).toBeVisible();
});

test('export prompts for an upgrade on Free and downloads on Pro @reports', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { property } = await addProperty(world, manager);
  await addExpenses(world, property, [{ date: '2027-04-02', amount: 80_00 }]);
  await signIn(page, manager.email, '/reports');
  await clickButton(page, 'Export');
  await clickButton(page, 'Export CSV');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('2027-04,0,80,-80');
});

const CALCULATOR_CASES = [
  {
    title: 'Rent affordability',
    inputs: { 'Monthly income': '3,600', 'Monthly rent': '1200' },
    expected: '3×',
  },
  {
    title: 'ROI',
    inputs: { 'Annual rent': '24000', 'Annual expenses': '6000', 'Purchase price': '300,000' },
    expected: '6%',
  },
  { title: 'Prorated rent', inputs: { 'Monthly rent': '1200' }, expected: '$600.00' },
  { title: 'Late fee', inputs: { Rent: '1000', Cap: '40' }, expected: '$40.00' },
  { title: 'Renewal', inputs: { 'Current rent': '1200', Increase: '5' }, expected: '$1,260.00' },
];

test('each calculator computes its result and saves it to the property @reports', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { property } = await addProperty(world, manager);
  await signIn(page, manager.email, `/calculators?propertyId=${property.id}`);

  for (const { title, inputs, expected } of CALCULATOR_CASES) {
    await page.getByRole('link', { name: title }).click();
    const result = page.getByRole('group', { name: 'Result' });
    await expect(result).toContainText('above 0');
    for (const [label, text] of Object.entries(inputs)) await fillField(page, label, text);
    await expect(result).toContainText(expected);
    await clickButton(page, 'Save');
    await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
    await page.goBack();
  }

  await page.goto(`/properties/${property.id}`);
  for (const { title, expected } of CALCULATOR_CASES) {
    await expect(page.getByRole('button', { name: title })).toContainText(expected);
  }
});
