import { listOf } from '../values/text';
import type { Lease, Party } from './records';

export const listPartyNames = (parties: Party[], role: Party['role']) =>
  parties.filter((party) => party.role === role).map(({ name }) => name);

export const formatPartyNames = ({ parties }: Pick<Lease, 'parties'>, role: Party['role']) =>
  listOf(listPartyNames(parties, role));
