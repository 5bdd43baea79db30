import { newManager } from '@/dev/scenarios/account';
import { buildRentRoll } from '@/dev/scenarios/imports';
import { leasesWith, portfolioSize } from '@/domain/properties/queries';
import { expect, test } from '../support/browser';
import { clickButton, fillFields } from '../support/controls';
import { pickOption, shown } from '../support/fields';
import { chooseRentRoll, previewRentRoll } from '../support/imports';
import { dropResponse } from '../support/inbox';

const getPortfolioSize = (world, { uid }) => world.store.totals(portfolioSize({ ownerId: uid }));

test('an untidy file imports after a column is corrected and an ambiguous date is resolved @tenancy @import', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  await signIn(page, manager.email, '/import');
  await chooseRentRoll(
    page,
    'My tenants\n\nAPT;NAME;PAYS;MOVED IN\n1;Ana Ruiz;850,50;01/02/2025\n2;Bo Chen;ask Bo;03/04/2025\nTotal;;850,50;',
  );
  await expect(shown(page, 'No column is matched to Rent')).toBeVisible();
  await page.getByRole('button', { name: /PAYS/ }).click();
  await page.getByRole('radio', { name: 'Rent', exact: true }).click();
  await clickButton(page, 'Continue');

  await fillFields(page, { 'Property name': 'Elm Court' });
  await pickOption(page, 'State', 'Texas');
  await clickButton(page, 'Preview');
  await expect(shown(page, 'Choose the day that it means.')).toBeVisible();
  await page.getByRole('radio', { name: /February 1, 2025/ }).click();
  await clickButton(page, 'Preview');

  await expect(page.getByRole('group', { name: 'Row 5' })).toContainText('Rent “ask Bo”');
  await clickButton(page, 'Import 1 row');
  await expect(shown(page, '1 row added')).toBeVisible();
  expect(await world.store.list(leasesWith({ managerId: manager.uid }))).toMatchObject([
    { title: 'Elm Court · 1', startDate: '2025-02-01', rentAmount: 850_50 },
  ]);
});

test('an import whose reply is lost resumes without duplicates @tenancy @import', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  await signIn(page, manager.email, '/import');
  await previewRentRoll(page, buildRentRoll(3));
  await page.route('**/account', dropResponse, { times: 1 });
  await clickButton(page, 'Import 3 rows');
  await expect(shown(page, 'The import stopped')).toBeVisible();

  await clickButton(page, 'Import 3 rows');
  await expect(shown(page, '3 rows were already here')).toBeVisible();
  expect(await getPortfolioSize(world, manager)).toMatchObject({ unitCount: 3 });
});

test('rows past the Free limit import after an upgrade @tenancy @import', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  await signIn(page, manager.email, '/import');
  await previewRentRoll(page, 'Property,Unit\nAlder,1\nBirch,1\nCedar,1\nCedar,2');
  await clickButton(page, 'Import 4 rows');
  await expect(shown(page, '2 rows need Pro')).toBeVisible();

  await clickButton(page, 'Upgrade and import the rest');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /a year/ })
    .click();
  await expect(shown(page, '4 rows added')).toBeVisible();
  expect(await getPortfolioSize(world, manager)).toMatchObject({ count: 3, unitCount: 4 });
});
