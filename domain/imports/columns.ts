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
    '(unit|apt|apartment|suite|flat|room|space|einheit|wohnung)(name|label|number|num|no|id)?',
    '(unit|apt|suite){2}',
  ],
  tenant: [
    'Tenant',
    `(primary|main|current)?${PERSON}1?((full)?names?)?1?|mieter`,
    `(${PERSON})?firstname`,
    '(full)?names?',
  ],
  email: ['E-mail', `(${PERSON}1?|contact|primary)?e?mails?(address(es)?)?1?`],
  rent: [
    'Rent',
    `(current|actual|base|lease|contract)?(monthly${RENT}|${RENT}((per)?month|mo|pcm))`,
    `(current|actual|base|lease|contract)?${PERIOD}?${RENT}${PERIOD}?`,
    `${PERIOD}(payment|rate|amount)`,
  ],
  startDate: ['Lease start', '(lease|tenancy|term)?(start|begin|from|commencement)s?(date|on)?|mietbeginn'],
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
  prepaid: ['Paid ahead', 'prepa(id|yments?)(rent|balance)?'],
  moveInDate: ['Move-in date', 'moved?in(date)?'],
  moveOutDate: ['Move-out date', 'moved?out(date)?'],
  dateRange: ['Lease start and end', 'lease(term|dates|period)'],
  coTenant: [
    'Other tenants',
    `(co|additional|other|second(ary)?)${PERSON}(names?)?|${PERSON}(name)?2(name)?`,
  ],
  coTenantEmail: [
    'Other tenants’ e-mail',
    `((co|additional|other|second(ary)?)${PERSON}|${PERSON}2)e?mails?|(${PERSON})?e?mail2`,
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
export const getFieldLabel = (field: Field) => COLUMNS[field][0];

/** Which column, counted from 0, holds each field. */
export type ColumnMap = Partial<Record<Field, number>>;

const PATTERNS = FIELDS.flatMap((field) =>
  COLUMNS[field].slice(1).map((source) => ({ field, pattern: new RegExp(`^(${source})$`) })),
);

const PERSON_HEADING = new RegExp(`^${PERSON}$`);

const normalizeHeading = (heading: string) =>
  heading
    .slice(0, 80)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]|[\s_](in )?(usd|eur|gbp|cad|aud|nzd|chf)$|[^a-z0-9]/g, '');

/** Maps each field to at most one column, and each column to at most one field. */
export function matchColumns(headings: readonly string[]): ColumnMap {
  // In the column pair "Resident", "Name", the first holds an account number and the second the name.
  const unmatched = headings
    .map(normalizeHeading)
    .map((heading, index, all) => (PERSON_HEADING.test(heading) && all[index + 1] === 'name' ? '' : heading));
  const columns: ColumnMap = {};
  for (const { field, pattern } of PATTERNS) {
    const columnIndex = field in columns ? -1 : unmatched.findIndex((heading) => pattern.test(heading));
    if (columnIndex < 0) continue;
    columns[field] = columnIndex;
    unmatched[columnIndex] = '';
  }
  return columns;
}

export const getColumnField = (columns: ColumnMap, columnIndex: number) =>
  FIELDS.find((field) => columns[field] === columnIndex) ?? null;

/** Maps `field` to `columnIndex`, replacing the previous mapping of both. A null `field` unmaps the column. */
export function assignColumn(columns: ColumnMap, columnIndex: number, field: Field | null): ColumnMap {
  const otherColumns = Object.fromEntries(
    Object.entries(columns).filter(([, index]) => index !== columnIndex),
  );
  return field ? { ...otherColumns, [field]: columnIndex } : otherColumns;
}
