import type { Page } from '@playwright/test';

export const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export const fillField = (page: Page, labelPrefix: string, text: string) =>
  page.getByRole('textbox', { name: new RegExp(`^${labelPrefix}`) }).fill(text);
