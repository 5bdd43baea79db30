import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { stackFor } from '@/dev/stack/stack';

/** An empty project under firestore.rules, for this test file. */
export function useRules() {
  const { host, ports } = stackFor('test');
  const clients = new Map();
  let environment;

  beforeAll(async () => {
    // The SDK logs every refusal, and refusals are what these tests ask for.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    /** Firestore as an account sees it; null is signed out. */
    as(uid) {
      if (!clients.has(uid)) {
        const context = uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext();
        clients.set(uid, context.firestore());
      }
      return clients.get(uid);
    },
    /** Writes `{ 'collection/id': record }` as the server would. */
    seed: (records) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore();
        await Promise.all(Object.entries(records).map(([path, record]) => setDoc(doc(db, path), record)));
      }),
  };
}
