import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Stack } from './stack';

/** A value that outlasts a run, and that every process of the stack sees. */
export function jsonFile<Value>({ dataDir }: Pick<Stack, 'dataDir'>, name: string, initial: Value) {
  const file = path.join(dataDir, `${name}.json`);
  return {
    read: () => (existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Value) : initial),
    write(value: Value) {
      mkdirSync(dataDir, { recursive: true });
      // A rename is atomic, so another process never reads half a file.
      writeFileSync(`${file}.${process.pid}`, JSON.stringify(value));
      renameSync(`${file}.${process.pid}`, file);
    },
  };
}
