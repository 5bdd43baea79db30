const PERSON = '(tenant|resident|renter|lessee|occupant|charterer|customer)s?';
const RENT = '(rent|rental|miete|kaltmiete|loyer|alquiler)(amount|rate|charges?|price)?';
const PERIOD = '((per)?(month|week|quarter|year|annum)(ly)?|annual|mo|wk|yr|pcm|pw|pa)';

/** What each column holds, with the headings it goes by once case, spaces and marks are gone, best first. */
const COLUMNS = {
  property: [
    'Property',
    '(property|building|asset|premises|objekt)(name)?',
    'vehicle|boat|vessel|aircraft|equipment|site',
  ],
  unit: [
    'Unit',
    '(unit|apt|apartment|suite|flat|room|space|einheit)(name|label|number|num|no|id)?',
    '(unit|apt|suite){2}',
  ],
  tenant: [
    'Tenant',
    `(primary|main|current)?${PERSON}((full)?names?)?|mieter`,
    `(${PERSON})?firstname`,
    '(full)?names?',
  ],
  email: ['E-mail', `(${PERSON}|contact|primary)?e?mails?(address(es)?)?`],
  rent: [
    'Rent',
    `(current|actual|base|lease|contract)?${PERIOD}?${RENT}${PERIOD}?`,
    `${PERIOD}(payment|rate|amount)`,
  ],
  startDate: [
    'Lease start',
    '(lease|tenancy|term)?(start|begin|from|commencement)s?(date|on)?|mietbeginn',
    'moved?in(date)?',
  ],
  endDate: [
    'Lease end',
    '(lease|tenancy|term)?(end|to|until|expiry|expiration|expire|exp)s?(date|on)?|mietende',
  ],
  deposit: [
    'Deposit held',
    `(security|sec|${PERSON})?(deposit|dep|bond)s?(held|amount|paid|balance)?|kaution`,
  ],
  balance: [
    'Balance owed',
    '(opening|current|outstanding|tenant)?balance(due|owed|owing)?',
    '(amount)?(pastdue|arrears|owed|owing|outstanding)',
  ],
  dueDay: ['Due day', '(rent|payment)?(due(day|on)|daydue)(ofmonth)?', '(rent|payment)?duedate'],
  frequency: ['Rent period', '(rent|payment|billing)?frequency', '(rent|billing)(cycle|period)'],
  lateFee: ['Late fee', 'late(fee|charge)(amount)?'],
  graceDays: ['Grace days', 'grace(period)?(days)?'],
  marketRent: ['Market rent', '(market|asking)(rent|rate)'],
  currency: ['Currency', 'currency(code)?|ccy'],
  lastName: ['Tenant’s last name', `(${PERSON})?(last|sur|family)name`],
  phone: ['Phone', `(${PERSON}|contact|primary)?((tele|cell|mobile)?phones?|mobile|cell|tel)(numbers?|no)?`],
  status: ['Status', '(lease|tenant|unit|occupancy)?status'],
  assetType: ['Asset type', '(asset|property|building)(type|kind)', 'type|kind'],
  address: ['Address', '(property|street|building|full)?address(line)?1?|street|adresse'],
  city: ['City', '(property)?(city|town|suburb)'],
  place: ['State or country', '(property)?(state|province|stateprovince|jurisdiction)', 'country'],
  postcode: ['Postal code', '(property)?(zip|postal|post)(code)?'],
  identifier: ['VIN or serial number', 'identifier|vin|hin|(tail|serial|hull|registration)(number|no|id)?'],
} satisfies Record<string, [label: string, ...headings: string[]]>;

export type Field = keyof typeof COLUMNS;
export const FIELDS = Object.keys(COLUMNS) as Field[];
export const labelOf = (field: Field) => COLUMNS[field][0];

/** Which column, counted from 0, holds each field. */
export type ColumnMap = Partial<Record<Field, number>>;

const PATTERNS = FIELDS.flatMap((field) =>
  COLUMNS[field].slice(1).map((source) => ({ field, pattern: new RegExp(`^(${source})$`) })),
);

const bare = (heading: string) =>
  heading
    .slice(0, 80)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]|[\s_](in )?(usd|eur|gbp|cad|aud|nzd|chf)$|[^a-z0-9]/g, '');

export function matchColumns(headings: readonly string[]): ColumnMap {
  const unclaimed = headings.map(bare);
  const columns: ColumnMap = {};
  for (const { field, pattern } of PATTERNS) {
    const column = field in columns ? -1 : unclaimed.findIndex((heading) => pattern.test(heading));
    if (column < 0) continue;
    columns[field] = column;
    unclaimed[column] = '';
  }
  return columns;
}
