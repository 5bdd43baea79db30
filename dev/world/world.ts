import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { redeemSignInLink, requestSignInLink } from '@/domain/account/operations';
import type { InputOf, Operation, OutputOf } from '@/domain/data/operation';
import { createBackend } from '@/functions/src/core/backend';
import { devServices } from '../stack/devServices';
import { movableClock } from '../stack/movableClock';
import type { Stack } from '../stack/stack';
import { askDesk, mailboxOf } from './deskClient';
import { createHttpCaller } from './httpCaller';

export type Call = <Op extends Operation>(operation: Op, input: InputOf<Op>) => Promise<OutputOf<Op>>;

/** Someone who is signed in. */
export interface Actor {
  uid: string;
  email: string;
  call: Call;
}

const roundTripJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

/**
 * Connects sample data, tests and benchmarks to the emulators and stand-ins of `stack`.
 * Operations run on an in-process backend, or on the functions emulator when `transport` is `http`.
 */
export function connectWorld(stack: Stack, { transport }: { transport?: 'http' } = {}) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${stack.host}:${stack.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${stack.host}:${stack.ports.auth}`;
  const app = initializeApp({ projectId: stack.projectId }, randomUUID());
  const backend = createBackend(app, devServices(stack));
  const { store, auth, services } = backend.newContext();
  const mailbox = mailboxOf(stack);

  const createLocalCaller =
    (uid: string | null): Call =>
    async ({ name }, input) =>
      roundTripJson(
        await backend.call(name, roundTripJson(input), { uid, ip: null, device: 'Leasemoor scenarios' }),
      );

  const createCaller = (uid: string | null) =>
    transport === 'http' ? createHttpCaller(stack, auth, uid) : createLocalCaller(uid);

  async function signInMail(email: string) {
    await createCaller(null)(requestSignInLink, { email, requestId: randomUUID() });
    return mailbox.latest(email, /^Sign in/);
  }

  async function actor(email: string): Promise<Actor> {
    const { uid } = await auth.getUserByEmail(email);
    return { uid, email, call: createCaller(uid) };
  }

  return {
    stack,
    backend,
    store,
    auth,
    services,
    mailbox,
    clock: movableClock(stack),
    visitor: { call: createCaller(null) },
    signInMail,
    /** An account that has signed in before. */
    actor,
    async signIn(email: string) {
      const { token } = await signInMail(email);
      await createCaller(null)(redeemSignInLink, { token, tapped: true, requestId: null });
      return actor(email);
    },
    runJob: backend.runScheduledJob,
    desk: <Reply = unknown>(path: string, body?: object) => askDesk<Reply>(stack, path, body),
    close: () => store.db.terminate().then(() => deleteApp(app)),
  };
}

export type World = ReturnType<typeof connectWorld>;
