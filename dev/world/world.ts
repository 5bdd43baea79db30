import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { redeemSignInLink, requestSignInLink } from '@/domain/account/operations';
import type { InputOf, Operation, OutputOf } from '@/domain/data/operation';
import { createBackend } from '@/functions/src/core/backend';
import { devServices } from '../stack/devServices';
import { movableClock } from '../stack/movableClock';
import type { Stack } from '../stack/stack';
import { askDesk, mailboxOf } from './deskClient';

export type Call = <Op extends Operation>(operation: Op, input: InputOf<Op>) => Promise<OutputOf<Op>>;

/** Someone who is signed in. */
export interface Actor {
  uid: string;
  email: string;
  call: Call;
}

const overTheWire = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

/**
 * The product's own server, run in this process against a stack's emulators and stand-ins.
 * Sample data, tests and benchmarks all act through it.
 */
export function connectWorld(stack: Stack) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${stack.host}:${stack.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${stack.host}:${stack.ports.auth}`;
  const app = initializeApp({ projectId: stack.projectId }, randomUUID());
  const backend = createBackend(app, devServices(stack));
  const { store, auth, services } = backend.newContext();
  const mailbox = mailboxOf(stack);

  const callAs =
    (uid: string | null): Call =>
    async ({ name }, input) =>
      overTheWire(
        await backend.call(name, overTheWire(input), { uid, ip: null, device: 'Leasemoor scenarios' }),
      );

  async function signInMail(email: string) {
    await callAs(null)(requestSignInLink, { email, requestId: randomUUID() });
    return mailbox.latest(email, /^Sign in/);
  }

  async function actor(email: string): Promise<Actor> {
    const { uid } = await auth.getUserByEmail(email);
    return { uid, email, call: callAs(uid) };
  }

  return {
    stack,
    backend,
    store,
    auth,
    services,
    mailbox,
    clock: movableClock(stack),
    visitor: { call: callAs(null) },
    signInMail,
    /** An account that has signed in before. */
    actor,
    async signIn(email: string) {
      const { token } = await signInMail(email);
      await callAs(null)(redeemSignInLink, { token, tapped: true, requestId: null });
      return actor(email);
    },
    runJob: backend.runScheduledJob,
    desk: <Reply = unknown>(path: string, body?: object) => askDesk<Reply>(stack, path, body),
    close: () => store.db.terminate().then(() => deleteApp(app)),
  };
}

export type World = ReturnType<typeof connectWorld>;
