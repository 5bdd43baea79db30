import { listOf } from '../values/text';
import type { Lease } from './records';

export const formatTenantNames = ({ parties }: Pick<Lease, 'parties'>) =>
  listOf(parties.filter(({ role }) => role === 'tenant').map(({ name }) => name));
