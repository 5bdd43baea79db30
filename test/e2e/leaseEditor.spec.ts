import { newManager } from '@/dev/scenarios/account';
import { draftLease, latestOf } from '@/dev/scenarios/leases';
import { editLease } from '@/domain/leases/operations';
import { expect, test } from '../support/browser';
import { clickButton, fillFields } from '../support/controls';
import { confirmSheet, shown } from '../support/fields';

test('an edited section becomes v2, and the redline marks the change @editor', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager);
  await signIn(page, manager.email, `/leases/${lease.id}/edit`);

  await clickButton(page, 'Edit Smoking');
  await fillFields(page, { Wording: 'Smoking and vaping of any substance are prohibited.' });
  await confirmSheet(page, 'Save');
  await clickButton(page, 'Done');
  await clickButton(page, 'Compare');

  const changedSection = page.getByRole('group', { name: /^\d+\. Smoking$/ });
  await expect(changedSection.getByText(/^\s*prohibited/)).toHaveCSS('text-decoration-line', 'underline');
  await expect(changedSection.getByText(/^\s*not allowed/)).toHaveCSS('text-decoration-line', 'line-through');
  await expect(shown(page, /^1 part differs/)).toBeVisible();
});

test('removing a legally required section asks first, with the citation @editor', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager, { values: { yearBuilt: 1950 } });
  await signIn(page, manager.email, `/leases/${lease.id}/edit?section=lead-paint`);

  await clickButton(page, 'Remove section');
  await expect(page.getByRole('dialog', { name: /^Remove/ })).toContainText('42 U.S.C. § 4852d');
  await clickButton(page, 'Remove anyway');
  await clickButton(page, 'Done');

  await expect(shown(page, 'A required section is missing')).toBeVisible();
});

test('prose that states another rent blocks sending until it is corrected @editor', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const { lease, version } = await draftLease(world, manager);
  const edit = { kind: 'add', title: 'Discount', text: 'The rent is $1,100 a month.' } as const;
  await manager.call(editLease, { versionId: version.id, edit });
  await signIn(page, manager.email, `/leases/${lease.id}/send`);

  await expect(shown(page, /says \$1,100.00, but the rent is \$1,200.00/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send version 2' })).toBeDisabled();
  await clickButton(page, 'Edit section');
  await fillFields(page, { Wording: 'No discount applies.' });
  await confirmSheet(page, 'Save');
  await clickButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Send version 3' })).toBeEnabled();
});

test('pasted official wording becomes a section of the lease @checklist', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager, { ready: false });
  await signIn(page, manager.email, `/leases/${lease.id}`);

  const checklistItem = page.getByRole('group', { name: 'Flood disclosure' });
  await checklistItem.getByRole('button', { name: 'Paste text' }).click();
  await fillFields(page, { 'Official text': 'The prescribed flood notice.' });
  await confirmSheet(page, 'Add to the lease');

  await expect(checklistItem).toContainText('In the lease');
  expect((await latestOf(world, lease.id)).version.body).toContain('The prescribed flood notice.');
});
