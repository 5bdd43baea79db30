import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease, payByHand } from '@/dev/scenarios/rent';
import { expect, test } from '../support/browser';
import { shown } from '../support/fields';
import { runJobOn } from '../support/onlineRent';

/** On 3 March Ada owes 650 of 1,000, and Ben all of his 777. */
async function createTwoTenancies(world, adaEmail = uniqueEmail('ada')) {
  // A past date: the scheduled job then finds no work on the leases of other spec files.
  world.clock.set('2025-03-01T18:00:00.000Z');
  const manager = await newManager(world);
  const adaLease = await activeLease(world, manager, {
    tenants: [{ name: 'Ada Lindqvist', email: adaEmail, phone: '' }],
    body: 'Residential Lease\n\n1. Garden\nThe tenant waters the roses.',
  });
  await payByHand(world, manager, adaLease, { amount: 350_00 });
  const { unit } = await addProperty(world, manager, { name: 'Birch Court' });
  const benLease = await activeLease(world, manager, {
    unitId: unit.id,
    tenants: [{ name: 'Ben Osei', email: '', phone: '' }],
    terms: { rentAmount: 777_00 },
  });
  await runJobOn(world, '2025-03-03');
  return { manager, benLease };
}

test('an invited tenant sees the manager’s balance and nothing of another lease @tenant', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  const email = uniqueEmail('renter');
  const { manager, benLease } = await createTwoTenancies(world, `${email.toUpperCase()} `);
  await signIn(page, manager.email, '/tenants');
  await page.getByRole('link', { name: /Ada Lindqvist/ }).click();
  await expect(page.getByRole('link', { name: 'Balance' })).toContainText('$650.00');
  await page.getByRole('button', { name: 'Invite by e-mail' }).click();
  await expect(shown(page, 'The invitation was sent by e-mail.')).toBeVisible();

  const phone = await newDevice();
  const invitation = await world.mailbox.latest(email, /invited you/);
  await phone.goto(invitation.link);
  await phone.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await phone.getByRole('button', { name: 'Send me a link' }).click();
  await expect(phone.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await phone.goto((await world.mailbox.latest(email, /^Sign in/)).link);
  await expect(phone.getByRole('textbox', { name: 'Invite code' })).toHaveValue(invitation.token);
  await phone.getByRole('textbox', { name: 'Full name' }).fill('Ada Lindqvist');
  await phone.getByRole('button', { name: 'Continue' }).click();

  await expect(shown(phone, '$650.00').first()).toBeVisible();
  await expect(phone.getByRole('tab')).toContainText(['Home', 'Maintenance', 'Messages', 'Lease', 'More']);
  await phone.getByRole('tab', { name: 'Lease' }).click();
  await phone.getByRole('button', { name: 'Read the lease' }).click();
  await expect(shown(phone, 'The tenant waters the roses.')).toBeVisible();
  await expect(phone.locator('body')).not.toContainText(/Birch|Ben Osei|777/);

  await phone.goto(`/my-lease/${benLease.id}`);
  await expect(phone.getByRole('heading', { name: 'We could not find that' })).toBeVisible();
  await phone.goto('/tenants');
  await expect(phone.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('each figure on Home opens a list that adds up to it @home', async ({ page, world, signIn }) => {
  const { manager } = await createTwoTenancies(world);
  await signIn(page, manager.email);
  const figures = [
    ['Rent due', '$1,427.00', ['$777.00', '$650.00']],
    ['Overdue', '$1,427.00', ['$777.00', '$650.00']],
    ['Collected this month', '$350.00', ['$350.00']],
    ['Occupancy', '2 of 2 units', ['Leased', 'Leased']],
  ] as const;
  for (const [name, total, rows] of figures) {
    const tile = page.getByRole('link', { name: new RegExp(`^${name}`) });
    await expect(tile).toContainText(total);
    await tile.click();
    await expect(page.getByRole('link', { name: /Maple Duplex|Birch Court/ })).toContainText(rows);
    await page.getByRole('tab', { name: 'Home' }).click();
  }
});
