import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { applicant, openApplications } from '@/dev/scenarios/applications';
import { makePro } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { expect, test } from '../support/browser';
import { clickButton, fillField } from '../support/controls';
import { confirmSheet, pickDate, pickOption, shown } from '../support/fields';

async function orderScreening(page) {
  await clickButton(page, 'Order screening');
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
  await clickButton(page, 'Make a link');
  await pickOption(page, 'Property', 'Maple Duplex');
  await expect(page.getByRole('textbox', { name: 'Monthly rent' })).toHaveValue(/1,?200/);
  await confirmSheet(page, 'Create link');
  await clickButton(page, 'Share link');

  const email = uniqueEmail('dana');
  const phone = await newDevice({ viewport: { width: 320, height: 568 } });
  await phone.goto(await shown(page, /\/apply#/).innerText());
  await clickButton(page, 'Close');
  await fillField(phone, 'Full name', 'Dana Whitlock');
  await fillField(phone, 'E-mail address', email.toUpperCase());
  await clickButton(phone, 'E-mail me my link');
  await phone.goto((await world.mailbox.latest(email)).link);
  await clickButton(phone, 'Next');
  await expect(shown(phone, 'Choose when you would like to start.')).toBeVisible();
  await pickDate(phone, 'Preferred start date', '2027-06-01');
  await clickButton(phone, 'Next');
  await fillField(phone, 'Monthly income', '$4,200');
  await clickButton(phone, 'Next');
  await expect(shown(phone, /^Saved$/)).toBeVisible();

  await phone.reload();
  await fillField(phone, 'Current address', '18 Pecan Court, Austin');
  await phone.getByRole('radio', { name: '1 to 2 years' }).click();
  await clickButton(phone, 'Next');
  await clickButton(phone, 'Add a reference');
  await fillField(phone, 'Reference’s name', 'Theo Marsh');
  await fillField(phone, 'Phone or e-mail', '555-0100');
  await clickButton(phone, 'Submit application');
  await clickButton(phone, 'Review authorization');
  await phone.getByRole('checkbox', { name: /^I authorize/ }).click();
  await fillField(phone, 'Type your name to sign', 'Dana Whitlock');
  await confirmSheet(phone, 'Authorize screening');
  await expect(shown(phone, 'You have authorized screening')).toBeVisible();

  await page.reload();
  await page.getByRole('link', { name: /Dana Whitlock.*3\.5×/ }).click();
  await orderScreening(page);
  await expect(page.getByRole('group', { name: 'Credit score' })).toContainText('742');
  await clickButton(page, 'Approve');
  await confirmSheet(page, 'Approve and send');
  await clickButton(page, 'Convert to tenant and lease');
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
  await clickButton(page, 'Retry');
  await expect(page.getByRole('group', { name: 'Credit score' })).toContainText('548');

  await clickButton(page, 'Decline');
  await confirmSheet(page, 'Decline and send');
  await expect(shown(page, 'The adverse action notice was e-mailed.')).toBeVisible();
  expect((await world.mailbox.latest(email, /^Notice of adverse action/)).text).toContain('score was 548');
});

test('a report obtained elsewhere can be recorded @applications', async ({ page, world, signIn }) => {
  const manager = await newManager(world);
  await makePro(world, manager);
  const linkId = await openApplications(manager, (await addProperty(world, manager)).unit.id);
  const { applicationId } = await applicant(world, manager, linkId);
  await signIn(page, manager.email, `/applications/${applicationId}`);

  await clickButton(page, 'Record a report');
  await fillField(page, 'Agency name', 'Northgate Reports');
  await fillField(page, 'Agency address', 'PO Box 9, Dayton, OH 45401');
  await fillField(page, 'Agency phone', '1-800-555-0100');
  await fillField(page, 'Credit score', '701');
  await fillField(page, 'Score range', '300 to 850');
  await page.getByRole('checkbox', { name: /^I certify/ }).click();
  await confirmSheet(page, 'Save report');

  await expect(page.getByRole('group', { name: 'Credit score' })).toContainText('701');
});
