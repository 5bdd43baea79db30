import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { newManager } from '@/dev/scenarios/account';
import { sharedLease } from '@/dev/scenarios/inbox';
import { addProperty } from '@/dev/scenarios/properties';
import { deleteMyData } from '@/domain/privacy/operations';
import { expect, test } from '../support/browser';
import { clickButton } from '../support/controls';
import { confirmSheet, shown } from '../support/fields';
import {
  createFullTenancy,
  excludeEvidence,
  findCollectionsContaining,
  runDeletionJob,
  verifySignedPdf,
} from '../support/privacy';

test('a manager on the Free plan downloads their data @deletion', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  await addProperty(world, manager);
  await signIn(page, manager.email, '/settings/data');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download my data');

  const files = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(strFromU8(files['managed/properties.json']))).toMatchObject([{ name: 'Maple Duplex' }]);
});

test('a deleted tenant remains only in signed evidence, which still verifies @deletion', async ({
  page,
  world,
  signIn,
}) => {
  const { manager, tenant, lease } = await createFullTenancy(world);
  await signIn(page, tenant.email, '/settings');
  await page.getByRole('link', { name: /Delete my data/ }).click();
  await expect(shown(page, 'What stays')).toBeVisible();
  await clickButton(page, 'Delete my data');
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await confirmSheet(page, 'Close account and delete');
  await page.waitForURL(/sign-in/);

  await runDeletionJob(world);
  expect(await findCollectionsContaining(world, tenant.uid)).toEqual([]);
  expect(excludeEvidence(await findCollectionsContaining(world, tenant.email))).toEqual([]);
  expect(await verifySignedPdf(world, manager, lease)).toEqual({ isTrailIntact: true, isSameFile: true });
});

test('a tenant cannot report a problem to a manager who has left @deletion', async ({
  page,
  world,
  signIn,
}) => {
  const { manager, tenant } = await sharedLease(world);
  await manager.call(deleteMyData, { confirmed: true });
  await runDeletionJob(world);
  await signIn(page, tenant.email, '/maintenance/new');
  await expect(shown(page, 'Your manager has left Leasemoor')).toBeVisible();
});
