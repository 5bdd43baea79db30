import type { Page } from '@playwright/test';

/** A labelled figure, such as the balance on tenant Home or on a ledger. */
export const getFigure = (page: Page, label: string) => page.getByRole('group', { name: label, exact: true });

export const getLedgerRows = (page: Page, name?: string | RegExp) =>
  page.getByRole('group', { name: 'Entries' }).getByRole('button', { name });
