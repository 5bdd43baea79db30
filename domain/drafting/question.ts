import type { Cell } from './answers';

export const STEPS = [
  'asset',
  'jurisdiction',
  'parties',
  'term',
  'rent',
  'deposit',
  'fees',
  'rules',
  'special',
] as const;
export type Step = (typeof STEPS)[number];

export const STEP_TITLES: Record<Step, string> = {
  asset: 'Asset',
  jurisdiction: 'Jurisdiction',
  parties: 'Parties',
  term: 'Term',
  rent: 'Rent',
  deposit: 'Deposit',
  fees: 'Fees',
  rules: 'Rules',
  special: 'Special clauses',
};

interface Option {
  value: string;
  label: string;
}

/** An empty value is `''` for text and null for money, numbers and dates. Money is in minor units. */
export type FieldControl =
  | { kind: 'text'; format: 'words' | 'name' | 'email' | 'phone' | 'code'; maxLength: number }
  | { kind: 'longText'; maxLength: number }
  | { kind: 'money' }
  | { kind: 'number'; unit: string; decimals: number }
  | { kind: 'date' }
  | { kind: 'yesNo' }
  | { kind: 'choice'; options: Option[] };

export type Control =
  | FieldControl
  | { kind: 'choices'; options: Option[] }
  | { kind: 'list'; fields: Field[]; itemName: string; maxItems: number; blankItem: Record<string, Cell> };

interface Prompt {
  key: string;
  label: string;
  /** May be empty. */
  hint: string;
  required: boolean;
}

/** One value of a list's item. */
export type Field = Prompt & FieldControl;

/** All that a screen needs in order to ask something, whatever the asset. */
export type Question = Prompt & Control;

export interface Problem {
  /** Where in `answers.values`: `rentAmount`, `tenants.0.email`. */
  path: string;
  message: string;
}
