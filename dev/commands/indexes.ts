import { writeFile } from 'node:fs/promises';
import { firestoreIndexes } from '../build/firestoreIndexes';
import { command } from './command';

// One entry a line keeps a change readable in a diff.
const lines = (entries: object[]) => entries.map((entry) => `    ${JSON.stringify(entry)}`).join(',\n');

command(async () => {
  const { indexes, fieldOverrides } = await firestoreIndexes();
  await writeFile(
    'firestore.indexes.json',
    `{\n  "indexes": [\n${lines(indexes)}\n  ],\n  "fieldOverrides": [\n${lines(fieldOverrides)}\n  ]\n}\n`,
  );
  console.log(`Wrote ${indexes.length} indexes and ${fieldOverrides.length} exemptions.`);
});
