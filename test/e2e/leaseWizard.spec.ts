import { randomUUID } from 'node:crypto';
import { newManager } from '@/dev/scenarios/account';
import { spoilNextAiReply } from '@/dev/scenarios/ai';
import { allowAi, draftLease } from '@/dev/scenarios/leases';
import { addProperty } from '@/dev/scenarios/properties';
import { DISCLAIMER } from '@/domain/document/document';
import { expect, test } from '../support/browser';
import { clickButton, fillFields, getTextbox } from '../support/controls';
import { confirmSheet, shown } from '../support/fields';
import { answerSteps } from '../support/wizard';

const APARTMENT_ANSWERS = {
  asset: { 'Year built': '1996' },
  parties: {
    'Full legal name': 'Ana Ruiz',
    'E-mail': ' Ana@Example.TEST ',
    'Landlord’s address for notices': '900 Congress Avenue, Austin, TX 78701',
    'Landlord’s phone': '(512) 555-0142',
  },
};
const NEW_YORK = { jurisdiction: 'US-NY', timeZone: 'America/New_York' };

test('completing the wizard for an apartment produces Draft v1 with the disclaimer @check-03', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  await addProperty(world, manager);
  await signIn(page, manager.email, '/leases');
  await clickButton(page, 'Write your first lease');

  await answerSteps(page, {
    ...APARTMENT_ANSWERS,
    rent: { Rent: '$1,350' },
    special: { 'Special terms': 'tenant can keep 2 bicycles in the shed' },
  });
  await clickButton(page, 'Create draft');
  await confirmSheet(page, 'Allow');

  await expect(page.getByRole('heading', { name: 'Draft v1' })).toBeVisible();
  await expect(page.getByText(DISCLAIMER, { exact: true })).toBeInViewport();
  const leaseText = page.getByRole('article');
  await expect(leaseText).toContainText('Tenant will pay Landlord $1,350.00 per month');
  await expect(leaseText).toContainText('2 bicycles');
  await expect(leaseText).toContainText('Its special terms were worded by an AI service.');
});

test('answers survive going back and restarting the app @wizard', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  await addProperty(world, manager);
  await signIn(page, manager.email, '/leases/new');
  await answerSteps(page, APARTMENT_ANSWERS, 'asset', 'rent');
  await clickButton(page, 'Back');
  await expect(shown(page, 'You stopped at Rent')).toBeVisible();

  await page.reload();
  await page.getByRole('link', { name: /^Continue Maple Duplex/ }).click();
  await clickButton(page, 'Previous');
  await clickButton(page, 'Previous');

  await expect(getTextbox(page, 'Full legal name')).toHaveValue('Ana Ruiz');
});

test('after an AI timeout, Retry drafts from the same answers @wizard @faults', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  await Promise.all([addProperty(world, manager), allowAi(world, manager)]);
  // Digits are masked before the request is sent, so the marker that selects it has letters only.
  const marker = randomUUID().replace(/[\d-]/g, 'x');
  await spoilNextAiReply(world, 'gateway_timeout', marker);
  await signIn(page, manager.email, '/leases/new');
  await answerSteps(page, {
    ...APARTMENT_ANSWERS,
    special: { 'Special terms': `tenant can use locker ${marker}` },
  });

  await clickButton(page, 'Create draft');
  await expect(page.getByRole('button', { name: 'Continue without AI wording' })).toBeVisible();
  await clickButton(page, 'Retry');

  await expect(page.getByRole('article')).toContainText(marker);
});

test('a New York deposit and late fee over the limit are cited and fixed in one tap @places', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager, { property: NEW_YORK, values: { rentAmount: 2000_00 } });
  await signIn(page, manager.email, `/leases/${lease.id}/answers?step=deposit`);

  await fillFields(page, { 'Security deposit': '4,000' });
  await clickButton(page, 'Next');
  await expect(page.getByRole('alert')).toContainText('N.Y. Gen. Oblig. Law § 7-108');
  await clickButton(page, 'Set to $2,000.00');
  await expect(getTextbox(page, 'Security deposit')).toHaveValue('2000');
  await clickButton(page, 'Next');

  await fillFields(page, { 'Late fee amount': '100' });
  await clickButton(page, 'Next');
  await expect(page.getByRole('alert')).toContainText('N.Y. Real Prop. Law § 238-a');
  await clickButton(page, 'Set to $50.00');
  await expect(getTextbox(page, 'Late fee amount')).toHaveValue('50');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
