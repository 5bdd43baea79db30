import { useMutation } from '@tanstack/react-query';
import type { InputOf, Operation } from '@/domain/data/operation';
import { call } from '@/lib/call';

/** A server operation as a mutation. By the time it resolves, the screen in view has been refreshed. */
export const useOperation = <Op extends Operation>(operation: Op) =>
  useMutation({ mutationFn: (input: InputOf<Op>) => call(operation, input) });
