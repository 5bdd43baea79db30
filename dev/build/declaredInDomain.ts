import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const FILES = { collection: 'records.ts', query: 'queries.ts', operation: 'operations.ts' };

/** Every collection, query or operation that the jobs in domain/ export. */
export async function declaredInDomain<Declared>(kind: keyof typeof FILES) {
  const declared = new Set<Declared>();
  for (const job of readdirSync('domain')) {
    const file = path.resolve('domain', job, FILES[kind]);
    if (!existsSync(file)) continue;
    const exported = (await import(pathToFileURL(file).href)) as Record<string, { kind?: string } | null>;
    for (const value of Object.values(exported)) if (value?.kind === kind) declared.add(value as Declared);
  }
  return [...declared];
}
