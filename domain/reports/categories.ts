interface Category {
  label: string;
  /** Its line on Schedule E of the US return. Improvements are depreciated, so they have none. */
  taxLine: number | null;
  /** Financing and improvements are paid out of net operating income, not counted in it. */
  operating: boolean;
}

export const CATEGORIES = {
  advertising: { label: 'Advertising', taxLine: 5, operating: true },
  travel: { label: 'Auto and travel', taxLine: 6, operating: true },
  cleaning: { label: 'Cleaning and maintenance', taxLine: 7, operating: true },
  commissions: { label: 'Commissions', taxLine: 8, operating: true },
  insurance: { label: 'Insurance', taxLine: 9, operating: true },
  professional: { label: 'Legal and professional fees', taxLine: 10, operating: true },
  management: { label: 'Management fees', taxLine: 11, operating: true },
  mortgage_interest: { label: 'Mortgage interest', taxLine: 12, operating: false },
  other_interest: { label: 'Other interest', taxLine: 13, operating: false },
  repairs: { label: 'Repairs', taxLine: 14, operating: true },
  supplies: { label: 'Supplies', taxLine: 15, operating: true },
  taxes: { label: 'Taxes', taxLine: 16, operating: true },
  utilities: { label: 'Utilities', taxLine: 17, operating: true },
  dues: { label: 'Association dues', taxLine: 19, operating: true },
  other: { label: 'Other', taxLine: 19, operating: true },
  improvements: { label: 'Capital improvements', taxLine: null, operating: false },
} satisfies Record<string, Category>;

export type ExpenseCategory = keyof typeof CATEGORIES;
export const EXPENSE_CATEGORIES = Object.keys(CATEGORIES) as ExpenseCategory[];

export const INCOME_PARTS = [
  ['rentIncome', 'Rent'],
  ['feeIncome', 'Late fees'],
  ['otherIncome', 'Other income'],
] as const;
