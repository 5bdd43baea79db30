import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { draftLease } from '@/dev/scenarios/leases';
import { addProperty } from '@/dev/scenarios/properties';
import { expect, test } from '../support/browser';
import { clickButton } from '../support/controls';
import { confirmSheet, shown } from '../support/fields';
import { readPdf } from '../support/pdf';
import { signTyped } from '../support/signingPage';
import { answerSteps } from '../support/wizard';

const LESSOR_ADDRESS = '900 Congress Avenue, Austin, TX 78701';

const selectRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** From the wizard's summary: creates the draft, confirms `checklistTitles` and sends version 1. */
async function draftAndSend(page: Page, checklistTitles: string[]) {
  await clickButton(page, 'Create draft');
  await confirmSheet(page, 'Continue without AI');
  await clickButton(page, 'Send for signature');
  for (const name of checklistTitles) await page.getByRole('group', { name }).getByRole('checkbox').click();
  await clickButton(page, 'Send version 1');
}

async function signFromLink(page: Page, link: string) {
  await page.goto(link);
  await clickButton(page, 'Review and sign');
  await signTyped(page);
  await expect(page.getByRole('heading', { name: 'You have signed' })).toBeVisible();
}

/** Signs as the manager, and returns the text of the downloaded PDF. */
async function countersignAndDownload(page: Page) {
  await clickButton(page, 'Sign now');
  await signTyped(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download signed PDF'),
  ]);
  const { text } = await readPdf({ base64: readFileSync(await download.path(), 'base64') });
  return text;
}

test.beforeEach(({ world }) => world.clock.set('2027-04-10T18:00:00.000Z'));

test('a retail lease goes from the wizard to a signed PDF @assets', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  const manager = await newManager(world);
  const tenantEmail = uniqueEmail('juniper');
  const units = [{ label: '12', marketRent: 5000_00 }];
  await addProperty(world, manager, { name: 'Mill Square', assetType: 'retail', units });
  await signIn(page, manager.email, '/leases/new');
  const answers = {
    asset: { 'Rentable area': '2,000' },
    parties: {
      'Full legal name': 'Juniper Coffee LLC',
      'E-mail': tenantEmail,
      'Signed by': 'Jordan Ellis, Manager',
      'Landlord’s address for notices': LESSOR_ADDRESS,
    },
    rent: { 'Percentage rent': '6' },
    fees: { 'Leasable area of the whole property': '25000', 'Estimate of the tenant’s share': '1300' },
    rules: { 'Permitted use': 'a café', 'This tenant’s exclusive': 'selling brewed coffee' },
  };

  await answerSteps(page, answers, 'asset', 'term');
  await selectRadio(page, '3 years');
  await clickButton(page, 'Next');
  await selectRadio(page, 'A percentage each year');
  await answerSteps(page, answers, 'rent', 'fees');
  await selectRadio(page, 'Triple net (NNN)');
  await answerSteps(page, answers, 'fees');
  await draftAndSend(page, ['Legal names and authority', 'Other tenants’ leases']);
  await signFromLink(await newDevice(), (await world.mailbox.latest(tenantEmail, /please sign/)).link);
  const pdfText = await countersignAndDownload(page);

  expect(pdfText).toContain('Triple net (NNN); Tenant’s Share is 8%');
  expect(pdfText).toContain('natural breakpoint, at first $1,000,000.00');
  expect(pdfText).toContain('$5,304.50 per month');
  expect(pdfText).toContain('Selling brewed coffee');
  expect(pdfText).toContain('Certificate of completion');
});

test('an aircraft lease goes from the wizard to a signed PDF @assets', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  const manager = await newManager(world);
  const lesseeEmail = uniqueEmail('survey');
  const units = [{ label: '', marketRent: 18_000_00 }];
  await addProperty(world, manager, { name: 'Citation', assetType: 'aircraft', identifier: 'n123az', units });
  await signIn(page, manager.email, '/leases/new');

  await answerSteps(page, {
    asset: {
      Year: '2016',
      'Make and model': 'Cessna Citation CJ3+',
      'Airframe serial number': '525B-0499',
      'Maximum certificated takeoff weight': '13,870',
      'Home airport': 'Austin Executive Airport',
    },
    parties: {
      'Full legal name': 'Ellis Survey LLC',
      'E-mail': lesseeEmail,
      Address: '77 Cedar Lane, Austin, TX 78704',
      'Signed by': 'Jordan Ellis, Manager',
      'Lessor’s address for notices': LESSOR_ADDRESS,
    },
    rent: { 'Hourly rent': '950', 'Engine reserve per hour': '380', 'Hours at the start': '2,140.5' },
    rules: { 'Agreed value': '6,500,000' },
  });
  await draftAndSend(page, ['Logbooks and insurance', 'Time for the FAA']);
  await signFromLink(await newDevice(), (await world.mailbox.latest(lesseeEmail, /please sign/)).link);
  const pdfText = await countersignAndDownload(page);

  expect(pdfText).toContain('registration N123AZ');
  expect(pdfText).toContain('$380.00 an hour');
  expect(pdfText).toContain('14 CFR 91.23. Lessee Jordan Ellis Ellis Survey LLC');
  await expect(shown(page, /FAA/).first()).toBeVisible();
});

test('a crew supplied by the lessor stops an aircraft lease @assets', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  const property = { assetType: 'aircraft', identifier: 'N123AZ' } as const;
  const { lease } = await draftLease(world, manager, { property, ready: false });
  await signIn(page, manager.email, `/leases/${lease.id}/answers?step=parties`);

  await selectRadio(page, 'The lessor');
  await clickButton(page, 'Next');

  await expect(page.getByRole('alert')).toContainText('wet lease');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(shown(page, 'Step 3 of 9')).toBeVisible();
});
