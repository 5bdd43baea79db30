import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { declaredInDomain } from './declaredInDomain';
import { firestoreIndexes } from './firestoreIndexes';

const deployed = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const filesMatching = (pattern) =>
  ['domain', 'features', 'functions/src', 'hooks', 'lib', 'state']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && pattern.test(readFileSync(file, 'utf8')));

test('firestore.indexes.json serves every declared query (`npm run indexes` rewrites it)', async () => {
  expect(deployed).toEqual(await firestoreIndexes());
});

test('an optional filter has an index with it and one without', () => {
  const fields = deployed.indexes
    .filter(({ collectionGroup }) => collectionGroup === 'properties')
    .map((index) => index.fields.map(({ fieldPath }) => fieldPath).join());
  expect(fields).toEqual(
    expect.arrayContaining(['ownerId,sortName', 'assetType,ownerId,searchTerms,sortName']),
  );
});

test('no query is made anywhere but in a queries.ts', () => {
  expect(filesMatching(/defineQuery\(/).filter((file) => !/^domain\/\w+\/queries\.ts$/.test(file))).toEqual(
    [],
  );
  expect(filesMatching(/\.(where|orderBy|collectionGroup)\(/)).toEqual([
    'functions/src/core/reader.ts',
    'lib/firebase/buildQuery.ts',
  ]);
});

test('no query reads a field that is exempt from indexing', async () => {
  const unserved = (await declaredInDomain('query')).flatMap(({ collection, shape }) =>
    [...Object.keys(shape.where), shape.orderBy?.[0] ?? '']
      .filter((field) => collection.unindexed?.includes(field.split('.')[0]))
      .map((field) => `${collection.name}.${field}`),
  );
  expect(unserved).toEqual([]);
});

test('the indexes fit the limits of a Firestore database', () => {
  expect(deployed.indexes.length).toBeLessThanOrEqual(200);
  expect(deployed.fieldOverrides.length).toBeLessThanOrEqual(200);
});
