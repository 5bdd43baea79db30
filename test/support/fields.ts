import type { Locator, Page } from '@playwright/test';

/** Screens further down the stack stay in the page, hidden. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });

async function openPicker(page: Page, label: string) {
  await page
    .getByRole('button')
    .and(page.locator(`[aria-label^=${JSON.stringify(`${label}: `)}]`))
    .last()
    .click();
  return page.getByRole('dialog', { name: label, exact: true });
}

export async function pickOption(page: Page, label: string, option: string) {
  const sheet = await openPicker(page, label);
  await sheet.waitFor();
  const search = sheet.getByRole('searchbox');
  if (await search.isVisible()) await search.fill(option);
  const matches = sheet.getByRole('radio', { name: option });
  await matches.first().waitFor();
  const exact = matches.filter({ has: page.getByText(option, { exact: true }) });
  await ((await exact.count()) > 0 ? exact : matches).first().click();
}

export async function pickDate(page: Page, label: string, date: string) {
  const sheet = await openPicker(page, label);
  const button = (name: string | RegExp) => sheet.getByRole('button', { name, exact: true });
  const day = sheet.getByTestId(date);
  const year = date.slice(0, 4);
  await button(/show months$/).waitFor();
  if (!(await day.isVisible())) {
    await button(/show months$/).click();
    await button(/show years$/).click();
    while (!(await button(year).isVisible())) {
      const isLater = year > (await button(/show days$/).innerText());
      await button(isLater ? /^Next/ : /^Previous/).click();
    }
    await button(year).click();
    const month = await page.evaluate(
      (chosen) =>
        new Date(chosen).toLocaleDateString(navigator.language, { month: 'short', timeZone: 'UTC' }),
      date,
    );
    await button(month).click();
  }
  await day.click();
}

export const confirmSheet = (page: Page, label: string) =>
  page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();

export async function chooseFromMenu(page: Page, item: string, menu = 'More actions') {
  await page.getByRole('button', { name: menu, exact: true }).click();
  await confirmSheet(page, item);
}
