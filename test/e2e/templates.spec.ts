import { newManager } from '@/dev/scenarios/account';
import { allowAi, draftLease, latestOf } from '@/dev/scenarios/leases';
import { saveTemplate } from '@/dev/scenarios/templates';
import type { World } from '@/dev/world/world';
import { editLease } from '@/domain/leases/operations';
import { expect, test } from '../support/browser';
import { clickButton, fillFields } from '../support/controls';
import { chooseFromMenu, confirmSheet, shown } from '../support/fields';
import { answerSteps } from '../support/wizard';

/** A new manager's draft for Jordan Ellis, with one added section that names the tenant. */
async function createEditedDraft(world: World) {
  const manager = await newManager(world);
  const { lease, version } = await draftLease(world, manager, { ready: false });
  const edit = { kind: 'add', title: 'Bicycles', text: 'Jordan Ellis may use the bicycle shed.' } as const;
  await manager.call(editLease, { versionId: version.id, edit });
  return { manager, lease };
}

test('deleting a template removes it from the list and leaves its leases unchanged @check-12', async ({
  page,
  world,
  signIn,
}) => {
  const { manager, lease } = await createEditedDraft(world);
  const template = await saveTemplate(world, lease.id, 'Austin apartment');
  const derived = await draftLease(world, manager, { unitId: lease.unitId, templateId: template.id });
  await signIn(page, manager.email, '/templates');

  await chooseFromMenu(page, 'Delete template', 'Actions for Austin apartment');
  await confirmSheet(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'No templates yet' })).toBeVisible();
  await page.goto(`/leases/${derived.lease.id}/document`);
  await expect(page.getByRole('article')).toContainText('may use the bicycle shed');
  expect(await latestOf(world, derived.lease.id)).toEqual(derived);
});

test('a lease started from a saved template has its wording, with the new tenant’s name @templates', async ({
  page,
  world,
  signIn,
}) => {
  const { manager, lease } = await createEditedDraft(world);
  await allowAi(world, manager);
  await signIn(page, manager.email, `/leases/${lease.id}/document`);
  await chooseFromMenu(page, 'Save as template');
  await confirmSheet(page, 'Save');
  await expect(shown(page, 'Template saved')).toBeVisible();

  await page.goto('/templates');
  await clickButton(page, 'Start lease from template');
  await answerSteps(page, { parties: { 'Full legal name': 'Ana Ruiz', 'E-mail': 'ana@example.test' } });
  await clickButton(page, 'Create draft');

  await expect(page.getByRole('article')).toContainText('Ana Ruiz may use the bicycle shed.');
  await expect(page.getByRole('article')).not.toContainText('Jordan');
});

test('a template can be renamed @templates', async ({ page, world, signIn }) => {
  const { manager, lease } = await createEditedDraft(world);
  await saveTemplate(world, lease.id, 'Austin apartment');
  await signIn(page, manager.email, '/templates');

  await chooseFromMenu(page, 'Rename', 'Actions for Austin apartment');
  await fillFields(page, { 'Template name': 'Duplex, with shed' });
  await confirmSheet(page, 'Save');

  await expect(page.getByRole('group', { name: 'Duplex, with shed' })).toBeVisible();
});
