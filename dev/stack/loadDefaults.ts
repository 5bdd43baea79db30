import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** The default export of each file in a folder whose name matches, in the order of their names. */
export async function loadDefaults<Export>(folder: string, names: RegExp) {
  const exported: Export[] = [];
  for (const file of readdirSync(folder).sort()) {
    if (!names.test(file)) continue;
    const loaded = (await import(pathToFileURL(path.resolve(folder, file)).href)) as { default: Export };
    exported.push(loaded.default);
  }
  return exported;
}
