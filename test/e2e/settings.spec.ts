import { newManager } from '@/dev/scenarios/account';
import { expect, test } from '../support/browser';

test('on a desktop the sidebar stays, a profile and theme outlast a restart, and sign-out ends the session @settings', async ({
  world,
  signIn,
  newDevice,
}) => {
  const page = await newDevice({ viewport: { width: 1280, height: 800 } });
  await signIn(page, (await newManager(world)).email);
  const sidebar = page.getByRole('navigation');
  await page.getByRole('button', { name: 'Add your first property' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Half typed');
  await sidebar.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: /Morgan Hale/ }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Morgan Reyes');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await sidebar.getByRole('link', { name: 'Properties' }).click();
  await expect(page.getByRole('heading', { name: 'Properties' })).toBeVisible();
  await page.reload();
  await expect(sidebar).toContainText('Morgan Reyes');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(12, 27, 46)');

  await sidebar.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/sign-in$/);
  await page.goto('/properties');
  await expect(page.getByRole('heading', { name: 'Sign in or sign up' })).toBeVisible();
});
