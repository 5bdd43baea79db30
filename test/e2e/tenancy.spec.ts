import { readFile } from 'node:fs/promises';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { draftLease, latestOf } from '@/dev/scenarios/leases';
import { addProperty } from '@/dev/scenarios/properties';
import { signedLease } from '@/dev/scenarios/signing';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { checklistOf } from '@/domain/drafting/checklist';
import { confirmBeforeSending } from '@/domain/leases/operations';
import { leasesWith } from '@/domain/properties/queries';
import { expect, test } from '../support/browser';
import { clickButton, fillFields, getTextbox } from '../support/controls';
import { confirmSheet, pickDate, shown } from '../support/fields';
import { previewRentRoll } from '../support/imports';
import { runJobOn } from '../support/onlineRent';
import { readPdf } from '../support/pdf';
import { answerSteps } from '../support/wizard';

const getFigure = (page, name) => page.getByRole('group', { name, exact: true });
const openLink = (page, name) => page.getByRole('link', { name }).click();

/** Confirms the checklist of the draft `leaseId` and has every party sign it. */
async function signDraft(world, manager, leaseId) {
  const { lease, version, drafting } = await latestOf(world, leaseId);
  for (const { id: itemId } of checklistOf(drafting.answers))
    await manager.call(confirmBeforeSending, { versionId: version.id, itemId, confirmed: true });
  await signedLease(world, manager, lease);
}

test('a tenancy runs from import to the deposit statement @tenancy', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  // Past dates keep the scheduled job from advancing other tests' leases in the shared database.
  world.clock.set('2025-07-20T18:00:00Z');
  const manager = await newManager(world);
  const findLease = async (status) =>
    (await world.store.list(leasesWith({ managerId: manager.uid }))).find((lease) => lease.status === status);

  async function openOnDate(date, path) {
    await runJobOn(world, date);
    await page.goto(path);
  }

  async function collectBalance(expectedBalance) {
    await expect(getFigure(page, 'Balance')).toContainText(expectedBalance);
    await clickButton(page, 'Record cash/check');
    await clickButton(page, 'Record payment');
    await expect(getFigure(page, 'Balance')).toContainText('$0.00');
  }

  const lease = await test.step('20 July: import', async () => {
    await signIn(page, manager.email, '/properties');
    await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();
    await previewRentRoll(
      page,
      `Property,Address,Unit,Tenant,Email,Start,End,Rent,Deposit
       Elm Court,40 Elm Street,1,Ana Ruiz,${uniqueEmail('ana')},10/1/2024,9/30/2025,"$1,100","$1,200"`,
    );
    await clickButton(page, 'Import 1 row');
    await clickButton(page, 'See properties');
    await expect(page.getByRole('link', { name: /Elm Court/ })).toBeVisible();
    return findLease('active');
  });

  await test.step('1 August: collect rent and raise it from September', async () => {
    await openOnDate('2025-08-01', `/leases/${lease.id}/ledger`);
    await collectBalance('$1,100.00');
    await openLink(page, /Change the rent/);
    await fillFields(page, { 'New rent': '1,150' });
    await clickButton(page, 'Change rent and give notice');
    await expect(shown(page, 'Rent becomes $1,150.00 on Sep 1, 2025.')).toBeVisible();
  });

  const renewal = await test.step('1 September: collect the new rent and renew at 1,200', async () => {
    await openOnDate('2025-09-01', `/leases/${lease.id}`);
    await collectBalance('$1,150.00');
    await clickButton(page, 'Renew');
    const answers = {
      asset: { 'Year built': '1995' },
      parties: {
        'Landlord’s address for notices': '900 Congress Avenue, Austin, TX 78701',
        'Landlord’s phone': '(512) 555-0142',
      },
    };
    await answerSteps(page, answers, 'asset', 'rent');
    await expect(getFigure(page, 'Renewal calculator')).toContainText('$1,150.00');
    await answerSteps(page, { rent: { Rent: '1200' } }, 'rent');
    await clickButton(page, 'Create draft');
    await confirmSheet(page, 'Continue without AI');
    await page.waitForURL(/document$/);
    const draft = await findLease('draft');
    await signDraft(world, manager, draft.id);
    return draft;
  });

  await test.step('10 October: move out', async () => {
    await openOnDate('2025-10-10', `/leases/${renewal.id}/ledger`);
    await expect(getFigure(page, 'Balance')).toContainText('$1,200.00');
    await expect(getFigure(page, 'Deposit held')).toContainText('$1,200.00');
    await openLink(page, /Move-out/);
    await clickButton(page, 'Record move-out');
    await collectBalance('$387.10');
  });

  await test.step('20 October: settle the deposit', async () => {
    await openOnDate('2025-10-20', `/leases/${renewal.id}/ledger`);
    await expect(shown(page, '20 days left to settle the deposit')).toBeVisible();
    await clickButton(page, 'Settle deposit');
    for (const [label, amount] of Object.entries({ 'Carpet cleaning': '200', 'Broken blind': '150' })) {
      await clickButton(page, 'Add a deduction');
      await getTextbox(page, 'What it is for').last().fill(label);
      await getTextbox(page, 'Amount').last().fill(amount);
    }
    await clickButton(page, 'Settle and send statement');
    await confirmSheet(page, 'Settle');
    await expect(shown(page, 'Settled on Oct 20, 2025')).toBeVisible();
  });

  await test.step('the tenant downloads the statement', async () => {
    const tenant = await joinedTenant(world, manager, renewal.id);
    const tenantPage = await newDevice();
    await signIn(tenantPage, tenant.email, `/leases/${renewal.id}/ledger`);
    await clickButton(tenantPage, 'View statement');
    const download = tenantPage.waitForEvent('download');
    await clickButton(tenantPage, 'Download statement');
    const { text } = await readPdf({ base64: await readFile(await (await download).path(), 'base64') });
    expect(text).toContain('To be returned $850.00');
  });
});

test('an odometer reading posts the signed excess-mileage charge with its working @tenancy', async ({
  page,
  world,
  signIn,
}) => {
  world.clock.set('2025-03-01T18:00:00Z');
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager, {
    property: { name: 'Transit van', assetType: 'vehicle', units: [{ label: '', marketRent: null }] },
    values: {
      startDate: '2025-03-01',
      endDate: '2026-02-28',
      rentAmount: 1200_00,
      odometer: 1000,
      mileageAllowance: 12_000,
      mileageRate: 25,
    },
  });
  await signedLease(world, manager, lease);

  world.clock.set('2026-02-20T18:00:00Z');
  await signIn(page, manager.email, `/leases/${lease.id}/ledger`);
  await openLink(page, /Odometer readings/);
  await fillFields(page, { 'Odometer reading': '14,250' });
  await clickButton(page, 'Save and post charge');
  await expect(shown(page, '$312.50 charged')).toBeVisible();

  await clickButton(page, 'Back');
  await page.getByRole('button', { name: /Excess mileage/ }).click();
  await expect(page.getByRole('dialog')).toContainText('1,250 mi over × $0.25 = $312.50');
});

test('an existing lease opens with its balance and deposit, and no back charges @tenancy', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { property } = await addProperty(world, manager);
  await signIn(page, manager.email, `/leases/existing?propertyId=${property.id}`);
  await fillFields(page, {
    'Full name': 'Ana Ruiz',
    'Opening balance': '$250',
    'Deposit already held': '1,500',
  });
  await pickDate(page, 'Start date', '2025-06-01');
  await clickButton(page, 'Add lease');

  await expect(shown(page, /signed elsewhere/i).first()).toBeVisible();
  await expect(getFigure(page, 'Balance')).toContainText('$250.00');
  await expect(getFigure(page, 'Deposit held')).toContainText('$1,500.00');
});
