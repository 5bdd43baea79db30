import { expect, test, vi } from 'vitest';
import { useWorld } from '../support/world';

const world = useWorld();

const createInvalidArgumentError = (details) =>
  Object.assign(new Error(`3 INVALID_ARGUMENT: ${details}`), { code: 3 });

test('a transaction that was closed during a query is retried', async () => {
  const work = vi
    .fn()
    .mockRejectedValueOnce(createInvalidArgumentError('Transaction is invalid or closed.'))
    .mockResolvedValue('committed');
  expect(await world.store.transact(work)).toBe('committed');
});

test('any other invalid argument is not retried', async () => {
  const work = vi.fn().mockRejectedValue(createInvalidArgumentError('Document is too large.'));
  await expect(world.store.transact(work)).rejects.toThrow('Document is too large.');
  expect(work).toHaveBeenCalledTimes(1);
});
