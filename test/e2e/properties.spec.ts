import { newManager } from '@/dev/scenarios/account';
import { expect, test } from '../support/browser';
import { clickButton, getTextbox } from '../support/controls';
import { chooseFromMenu, confirmSheet, pickOption, shown } from '../support/fields';

test('a new account is asked for its first property, which then appears in the list @check-01', async ({
  page,
  world,
  signIn,
}) => {
  await signIn(page, (await newManager(world)).email);
  await clickButton(page, 'Add your first property');
  await clickButton(page, 'Save property');
  await expect(page.getByRole('alert')).toContainText(['Enter a name.', 'Choose a place.']);

  await page.getByRole('radio', { name: 'Apartment' }).click();
  await getTextbox(page, 'Name').fill('Maple Duplex');
  await pickOption(page, 'State', 'Texas');
  await getTextbox(page, 'Market rent').fill('$1,200');
  await clickButton(page, 'Add another unit');
  await clickButton(page, 'Back');
  await confirmSheet(page, 'Keep editing');
  await clickButton(page, 'Save property');
  await expect(shown(page, 'Market rent $1,200.00')).toHaveCount(2);

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Properties' }).click();
  await expect(page.getByRole('link', { name: /Maple Duplex/ })).toContainText('0 of 2 leased');
  await page.getByRole('radio', { name: 'Commercial' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();
  await page.getByRole('radio', { name: 'Residential' }).click();
  await page.getByRole('searchbox').fill('birch');
  await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();
  await page.getByRole('searchbox').fill(' DUPL');
  await expect(page.getByRole('link', { name: /Maple Duplex/ })).toBeVisible();
});

test('on a German phone, a van is added for a new owner, corrected and deleted @properties', async ({
  world,
  signIn,
  newDevice,
}) => {
  const page = await newDevice({ locale: 'de-DE' });
  await signIn(page, (await newManager(world, { country: 'DE' })).email, '/properties/new');
  await clickButton(page, 'Add another unit');
  await page.getByRole('radio', { name: 'Vehicle' }).click();
  await getTextbox(page, 'Name').fill('Transporter');
  await getTextbox(page, 'VIN').fill('1m8gdm9axkp04278');
  await getTextbox(page, 'Purchase price').fill('28.850,50');
  await clickButton(page, 'Add an owner');
  await getTextbox(page, 'Legal name').fill('Zoë Łęcka');
  await getTextbox(page, 'E-mail').fill('zoe@example.test');
  await clickButton(page, 'Save owner');
  await clickButton(page, 'Save property');
  await expect(page.getByRole('dialog')).toContainText('has 17 characters; this has 16');
  await confirmSheet(page, 'Save as it is');
  await expect(shown(page, '28.850,50 €')).toBeVisible();
  await expect(shown(page, 'Zoë Łęcka')).toBeVisible();

  await chooseFromMenu(page, 'Edit property');
  await getTextbox(page, 'VIN').fill('1m8gdm9axkp042788');
  await clickButton(page, 'Save property');
  await expect(shown(page, '1M8GDM9AXKP042788')).toBeVisible();

  await chooseFromMenu(page, 'Delete property');
  await confirmSheet(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Add your first property' })).toBeVisible();
});
