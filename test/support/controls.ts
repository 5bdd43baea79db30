import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const clickButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const getTextbox = (page: Page, label: string) =>
  page.getByRole('textbox', { name: label, exact: true });

export const fillField = (page: Page, labelPrefix: string, text: string) =>
  page.getByRole('textbox', { name: new RegExp(`^${labelPrefix}`) }).fill(text);

export async function fillFields(page: Page, textByLabel: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(textByLabel)) await getTextbox(page, label).fill(text);
}
