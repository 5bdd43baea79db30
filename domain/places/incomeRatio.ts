import type { Fact } from './rules';

const CAPS: Record<string, Fact & { ratio: number }> = {
  'US-CO': { ratio: 2, cite: 'C.R.S. § 38-12-904 (SB23-184)', basis: 'secondary' },
};

/** The most income, as a multiple of the rent, that a landlord may require of an applicant for a home. */
export const incomeRatioCap = (placeCode: string) => CAPS[placeCode] ?? null;
