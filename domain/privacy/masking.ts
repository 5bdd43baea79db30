/** Anything shorter could be an amount or a unit number as easily as a phone number or an address. */
const SHORTEST_DETAIL = 6;

const patternOf = (details: readonly string[]) =>
  new RegExp(
    details
      .map((detail) => `(?<![\\w.+-])${detail.replace(/[^\w\s]/g, '\\$&')}(?![\\w+@-]|\\.\\w)`)
      .join('|') || '$^.',
    'gi',
  );

function withEachString<Value>(value: Value, change: (text: string) => string): Value {
  const reviver = (_: string, inner: unknown) => (typeof inner === 'string' ? change(inner) : inner);
  return JSON.parse(JSON.stringify(value), reviver) as Value;
}

/** Whether any text in a record has one of these as a whole: ann@example.com is not in joann@example.com. */
export function mentions(record: object, details: readonly string[]) {
  const pattern = patternOf(details.filter(Boolean));
  return (
    JSON.stringify(withEachString(record, (text) => text.replace(pattern, ''))) !== JSON.stringify(record)
  );
}

/** Empties a field that is one of the details. Within longer text it keeps the length, which reviews point into. */
export function withoutDetails<Row extends object>(record: Row, details: readonly string[]): Row {
  const pattern = patternOf(details.filter(({ length }) => length >= SHORTEST_DETAIL));
  return withEachString(record, (text) =>
    text.replace(pattern, (found) => (found === text ? '' : '•'.repeat(found.length))),
  );
}
