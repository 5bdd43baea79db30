import type { Page } from '@playwright/test';
import { newManager } from '@/dev/scenarios/account';
import { spoilNextAiReply } from '@/dev/scenarios/ai';
import { review } from '@/dev/scenarios/copilot';
import { createPdf } from '@/dev/scenarios/leaseFiles';
import { allowAi, draftLease } from '@/dev/scenarios/leases';
import { NO_DEPOSIT_LEASE, ONE_SIDED_LEASE } from '@/dev/scenarios/leaseTexts';
import { expect, test } from '../support/browser';
import { clickButton } from '../support/controls';
import { confirmSheet, shown } from '../support/fields';

const getLeaseField = (page: Page) => page.getByRole('textbox', { name: 'Lease text' });

async function uploadPdf(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'lease.pdf', mimeType: 'application/pdf', buffer: await createPdf(text) });
}

test('a pasted lease with no deposit clause lists it as missing @check-04', async ({
  page,
  world,
  signIn,
}) => {
  await signIn(page, (await newManager(world)).email, '/copilot');
  await getLeaseField(page).fill(NO_DEPOSIT_LEASE);
  await clickButton(page, 'Review lease');
  await confirmSheet(page, 'Allow');

  await expect(page.getByLabel('Missing clauses')).toContainText('Security deposit');
  await expect(page.getByLabel('Missing clauses')).not.toContainText('Utilities');
  await expect(shown(page, /not legal advice/)).toBeVisible();
});

test('a risk in an uploaded PDF opens its highlighted passage @copilot', async ({ page, world, signIn }) => {
  await signIn(page, (await newManager(world)).email, '/copilot');
  await page.getByRole('radio', { name: 'Upload' }).click();
  await uploadPdf(page, ONE_SIDED_LEASE);
  await expect(shown(page, /ready to review/)).toBeVisible();
  await clickButton(page, 'Review lease');
  await confirmSheet(page, 'Continue without AI');

  await page.getByRole('button', { name: /Waives a jury trial/ }).click();
  await expect(page.getByTestId('highlighted-passage')).toHaveText('Resident waives trial by jury.');
});

test('an AI timeout keeps the input and offers Retry @copilot', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  await allowAi(world, manager);
  const text = `${NO_DEPOSIT_LEASE}\nReference ${manager.uid}`;
  await spoilNextAiReply(world, 'gateway_timeout', manager.uid);
  await signIn(page, manager.email, '/copilot');
  await getLeaseField(page).fill(text);
  await clickButton(page, 'Review lease');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(getLeaseField(page)).toHaveValue(text);
  await clickButton(page, 'Retry');
  await expect(shown(page, 'Summary by AI')).toBeVisible();
});

test('a suggested clause is added to a draft @copilot', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager, { ready: false });
  const { id: reviewId, clauses } = await review(world, manager, NO_DEPOSIT_LEASE);
  await signIn(page, manager.email, `/copilot/${reviewId}`);

  await page.getByRole('button', { name: 'Add to draft' }).first().click();
  await page.getByRole('radio', { name: lease.title }).click();
  await expect(page.getByRole('button', { name: 'Added', exact: true })).toBeVisible();

  await page.goto(`/leases/${lease.id}/document`);
  await expect(page.getByRole('article')).toContainText(clauses[0]!.text);
});
