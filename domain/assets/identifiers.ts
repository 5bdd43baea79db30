import type { AssetType } from './assetType';

interface Checked {
  /** The identifier as it should be stored and printed. */
  value: string;
  /** Why it looks wrong. Old, foreign and state-issued numbers break the usual rules, so this never blocks. */
  doubt: string | null;
}

const VIN_VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const VIN_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const HIN = /^(?:[A-Z]{2})?[A-Z\d]{3}[A-HJ-NPR-Z\d]{5}(?:[A-L]\d{3}|(?:0[1-9]|1[0-2])\d\d|M\d\d[A-L])$/;
const N_NUMBER = /^N(?=.{1,5}$)[1-9]\d*[A-HJ-NP-Z]{0,2}$/;
const FOREIGN_MARK = /^(?:G-[A-Z]{4}|C-[FGI][A-Z]{3}|(?:ZK|EI)-[A-Z]{3}|VH-[A-Z\d]{3})$/;

const upper = (typed: string) => typed.normalize('NFKC').toUpperCase();
const withoutSeparators = (typed: string) => upper(typed).replace(/[\s._/\u2010-\u2015-]/g, '');

function vinCheckDigit(vin: string) {
  const total = VIN_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (VIN_VALUES.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return '0123456789X'.charAt(total % 11);
}

function vinDoubt(vin: string) {
  if (vin.length !== 17) return `A VIN from 1981 or later has 17 characters; this has ${vin.length}.`;
  if (/[^A-HJ-NPR-Z\d]/.test(vin)) return 'A VIN has only letters and digits, and never I, O or Q.';
  if (new Set(vin).size === 1) return 'This doesn’t look like a real VIN. Check it against the title.';
  return vin.charAt(8) === vinCheckDigit(vin)
    ? null
    : 'The check digit doesn’t match. Look for a typo, unless the vehicle was built for sale outside North America.';
}

function checkVin(typed: string): Checked {
  const value = withoutSeparators(typed);
  return { value, doubt: vinDoubt(value) };
}

function checkHin(typed: string): Checked {
  const value = withoutSeparators(typed);
  const doubt =
    'A hull number usually has 12 characters, such as ABC12345L627. Check it against the transom.';
  return { value, doubt: HIN.test(value) ? null : doubt };
}

export const isUsRegistration = (mark: string) => /^N?\d+[A-Z]{0,2}$|^N\d/.test(withoutSeparators(mark));

function checkTailNumber(typed: string): Checked {
  if (isUsRegistration(typed)) {
    const value = withoutSeparators(typed);
    const doubt =
      'A US tail number is N and up to five characters, such as N123AZ, with no leading 0, I or O.';
    return { value, doubt: N_NUMBER.test(value) ? null : doubt };
  }
  const value = upper(typed).replace(/[\s\u2010-\u2015-]+/g, '-');
  const doubt = 'This isn’t a registration format we know. Check it against the certificate.';
  return { value, doubt: FOREIGN_MARK.test(value) ? null : doubt };
}

const CHECKS: Partial<Record<AssetType, (typed: string) => Checked>> = {
  vehicle: checkVin,
  boat: checkHin,
  aircraft: checkTailNumber,
};

/** Serial and parcel numbers have no common format, so they stay as typed. */
export function checkIdentifier(assetType: AssetType, typed: string): Checked {
  const value = typed.trim();
  return (value && CHECKS[assetType]?.(value)) || { value, doubt: null };
}
