/** A lookup from a key to the rows that have it. Node 20 and Hermes lack `Map.groupBy`. */
export function groupedBy<Row>(rows: Row[], keyOf: (row: Row) => string) {
  const groups = new Map<string, Row[]>(rows.map((row) => [keyOf(row), []]));
  for (const row of rows) groups.get(keyOf(row))?.push(row);
  return (key: string) => groups.get(key) ?? [];
}
