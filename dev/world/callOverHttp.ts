import { callableFor, type InputOf, type Operation, type OutputOf } from '@/domain/data/operation';
import { asAppError } from '@/lib/firebase/asAppError';
import type { Stack } from '../stack/stack';

/** Calls the functions emulator as the app does. */
export async function callOverHttp<Op extends Operation>(
  { functionsUrl }: Stack,
  operation: Op,
  input: InputOf<Op>,
  idToken?: string,
): Promise<OutputOf<Op>> {
  const reply = await fetch(`${functionsUrl}/${callableFor(operation)}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify({ data: { operation: operation.name, input } }),
  });
  const { result, error } = (await reply.json()) as { result?: unknown; error?: unknown };
  if (error) throw asAppError(error);
  return result;
}
