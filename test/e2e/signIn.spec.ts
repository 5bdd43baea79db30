import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { expect, expectAccessible, test } from '../support/browser';

async function askForLink(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

test('a link outlives a mail scanner, signs its own device in at once, and works once @sign-in', async ({
  page,
  world,
  newDevice,
}) => {
  const email = uniqueEmail('dana');
  await page.goto('/');
  await askForLink(page, ` ${email.toUpperCase()} `);
  const { link } = await world.mailbox.latest(email, /^Sign in/);

  const scanner = await newDevice();
  await scanner.goto(link);
  await expect(scanner.getByText(`Continue as ${email}`)).toBeVisible();

  await page.goto(link);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Dana Whitfield');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Add your first property' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

  await scanner.getByRole('button', { name: 'Sign in' }).click();
  await expect(scanner.getByText('Link expired, send a new one')).toBeVisible();
});

test('sign-in waits for a connection, then returns to the wanted screen @sign-in', async ({
  page,
  world,
  context,
}) => {
  const { email } = await newManager(world);
  await page.goto('/more');
  await expect(page.getByRole('button', { name: 'Send me a link' })).toBeEnabled();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Signing in needs a connection');
  await expect(page.getByRole('button', { name: 'Send me a link' })).toBeDisabled();
  await context.setOffline(false);

  await askForLink(page, email);
  await page.goto((await world.mailbox.latest(email, /^Sign in/)).link);
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});
