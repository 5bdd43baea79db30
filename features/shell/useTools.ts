import { useUser } from '@/hooks/useUser';
import { useHeldLeases } from '../tenants/renting/useHeldLeases';
import { DESTINATIONS, type Tool } from './destinations';

const RENTALS: Tool = {
  label: 'My rentals',
  href: '/renting',
  icon: 'key',
  about: 'Leases on which you are the tenant',
};

export function useTools() {
  const { role } = useUser();
  const alsoRents = Boolean(useHeldLeases().data?.length) && role === 'manager';
  const { tools } = DESTINATIONS[role];
  return alsoRents ? [RENTALS, ...tools] : tools;
}
