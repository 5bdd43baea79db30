import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { applicant, openApplications } from '@/dev/scenarios/applications';
import { makePro } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { expect, test } from '../support/browser';
import { confirmSheet, pickDate, pickOption, shown } from '../support/fields';

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fill = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

async function orderScreening(page) {
  await tap(page, 'Order screening');
  await page.getByRole('checkbox', { name: /^I certify/ }).click();
  await confirmSheet(page, 'Place order');
}

test('from a shared link to a tenant and a draft lease @applications', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  world.clock.set('2027-04-10T18:00:00.000Z');
  const manager = await newManager(world);
  await makePro(world, manager);
  await addProperty(world, manager);
  await signIn(page, manager.email, '/applications');
  await tap(page, 'Make a link');
  await pickOption(page, 'Property', 'Maple Duplex');
  await expect(page.getByRole('textbox', { name: 'Monthly rent' })).toHaveValue(/1,?200/);
  await confirmSheet(page, 'Create link');
  await tap(page, 'Share link');

  const email = uniqueEmail('dana');
  const phone = await newDevice({ viewport: { width: 320, height: 568 } });
  await phone.goto(await shown(page, /\/apply#/).innerText());
  await tap(page, 'Close');
  await fill(phone, 'Full name', 'Dana Whitlock');
  await fill(phone, 'E-mail address', email.toUpperCase());
  await tap(phone, 'E-mail me my link');
  await phone.goto((await world.mailbox.latest(email)).link);
  await tap(phone, 'Next');
  await expect(shown(phone, 'Choose when you would like to start.')).toBeVisible();
  await pickDate(phone, 'Preferred start date', '2027-06-01');
  await tap(phone, 'Next');
  await fill(phone, 'Monthly income', '$4,200');
  await tap(phone, 'Next');
  await expect(shown(phone, /^Saved$/)).toBeVisible();

  await phone.reload();
  await fill(phone, 'Current address', '18 Pecan Court, Austin');
  await phone.getByRole('radio', { name: '1 to 2 years' }).click();
  await tap(phone, 'Next');
  await tap(phone, 'Add a reference');
  await fill(phone, 'Reference’s name', 'Theo Marsh');
  await fill(phone, 'Phone or e-mail', '555-0100');
  await tap(phone, 'Submit application');
  await tap(phone, 'Review authorization');
  await phone.getByRole('checkbox', { name: /^I authorize/ }).click();
  await fill(phone, 'Type your name to sign', 'Dana Whitlock');
  await confirmSheet(phone, 'Authorize screening');
  await expect(shown(phone, 'You have authorized screening')).toBeVisible();

  await page.reload();
  await page.getByRole('link', { name: /Dana Whitlock.*3\.5×/ }).click();
  await orderScreening(page);
  await expect(page.getByRole('group', { name: 'Credit score' })).toContainText('742');
  await tap(page, 'Approve');
  await confirmSheet(page, 'Approve and send');
  await tap(page, 'Convert to tenant and lease');
  await expect(shown(page, 'Draft v1')).toBeVisible();
  await page.goto(`${page.url()}/document`);
  await expect(page.getByRole('article')).toContainText(
    /Dana Whitlock.*June 1, 2027 through May 31, 2028.*\$1,200\.00/,
  );
  await page.goto('/tenants');
  await expect(shown(page, 'Dana Whitlock')).toBeVisible();
});

test('a failed check is retried, and a decline sends its notice @applications', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const linkId = await openApplications(manager, (await addProperty(world, manager)).unit.id);
  const { applicationId, email } = await applicant(world, manager, linkId, {
    email: uniqueEmail('weak.fail'),
  });
  await signIn(page, manager.email, `/applications/${applicationId}`);
  await orderScreening(page);
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(shown(page, 'Screening failed')).toBeVisible();
  await tap(page, 'Retry');
  await expect(page.getByRole('group', { name: 'Credit score' })).toContainText('548');

  await tap(page, 'Decline');
  await confirmSheet(page, 'Decline and send');
  await expect(shown(page, 'The adverse action notice was e-mailed.')).toBeVisible();
  expect((await world.mailbox.latest(email, /^Notice of adverse action/)).text).toContain('score was 548');
});
