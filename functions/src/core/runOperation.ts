import * as v from 'valibot';
import { users } from '@/domain/account/records';
import type { Access } from '@/domain/data/operation';
import { AppError } from '@/domain/errors/AppError';
import type { Context, Handler, Origin } from './job';
import { limitRate } from './limitRate';

export interface Caller extends Origin {
  uid: string | null;
}

async function identify(access: Access, uid: string | null, { store }: Context) {
  if (access === 'public') return {};
  if (!uid) throw new AppError('signed_out');
  if (access === 'signedIn') return { uid };
  // The role is read on every call, because a session's claims would outlive a change to it.
  const user = await store.get(users, uid);
  if (!user || (access === 'manager' && user.role !== 'manager')) throw new AppError('forbidden');
  return { uid, user };
}

const withToken = v.object({ token: v.string() });

/** The way in for every operation: who is calling, is the input sound, has it been tried too often. */
export async function runOperation(handler: Handler, rawInput: unknown, caller: Caller, context: Context) {
  const { name, access, input, perHour } = handler.operation;
  const { uid, ...origin } = caller;
  const identity = await identify(access, uid, context);

  const parsed = v.safeParse(input, rawInput, { abortEarly: true });
  if (!parsed.success) {
    const [issue] = parsed.issues;
    throw new AppError('invalid', { problem: issue.message.slice(0, 300), field: v.getDotPath(issue) ?? '' });
  }

  const counted = identity.uid ?? (v.is(withToken, parsed.output) ? parsed.output.token : origin.ip);
  if (perHour && counted) await limitRate(context, [name, counted], perHour);

  return handler.run(parsed.output, { ...context, ...origin, ...identity });
}
