import { httpsCallable } from 'firebase/functions';
import { callableFor, type InputOf, type Operation, type OutputOf } from '@/domain/data/operation';
import { rethrow } from './firebase/asAppError';
import { services } from './services';

/** Runs an operation on the server. It rejects with an `AppError`. */
export async function call<Op extends Operation>(operation: Op, input: InputOf<Op>): Promise<OutputOf<Op>> {
  const timeout = operation.heavy ? 300_000 : 70_000;
  const callable = httpsCallable(services().firebase.functions, callableFor(operation), { timeout });
  // The SDK encodes `undefined` as null, which optional fields reject. JSON serialization omits it.
  const payload: unknown = JSON.parse(JSON.stringify({ operation: operation.name, input }));
  const { data } = await callable(payload).catch(rethrow);
  return data;
}
