/** A shorter contact detail could also be an amount or a unit number. */
const MIN_DETAIL_LENGTH = 6;

/** A name such as "May" or "Tenant" is also an ordinary word of a lease, or a stored enum value. */
const SINGLE_ASCII_WORD = /^\w*$/;

/** Replaces the name of a person who has deleted their account. */
export const DELETED_NAME = 'Deleted account';

const escapeForPattern = (text: string) => text.replace(/[^\w\s]/g, '\\$&').replace(/\s+/g, '\\s+');

const buildPattern = (details: readonly string[]) =>
  new RegExp(
    details.map((detail) => `(?<![\\w.+-])${escapeForPattern(detail)}(?![\\w+@-]|\\.\\w)`).join('|') || '$^.',
    'gi',
  );

function mapStrings<Value>(value: Value, transform: (text: string) => string): Value {
  const reviver = (_: string, inner: unknown) => (typeof inner === 'string' ? transform(inner) : inner);
  return JSON.parse(JSON.stringify(value), reviver) as Value;
}

/** Whether any text in a record has one of these as a whole: ann@example.com is not in joann@example.com. */
export function mentions(record: object, details: readonly string[]) {
  const pattern = buildPattern(details.filter(Boolean));
  return JSON.stringify(mapStrings(record, (text) => text.replace(pattern, ''))) !== JSON.stringify(record);
}

/** Empties a field that equals a name or detail. In longer text the length is kept, because reviews store offsets. */
export function maskPersonalData<Row extends object>(
  record: Row,
  { names, details }: { names: readonly string[]; details: readonly string[] },
): Row {
  const pattern = buildPattern([
    ...details.filter(({ length }) => length >= MIN_DETAIL_LENGTH),
    ...names.filter((name) => !SINGLE_ASCII_WORD.test(name)),
  ]);
  return mapStrings(record, (text) =>
    text.replace(pattern, (match) => (match === text ? '' : '•'.repeat(match.length))),
  );
}
