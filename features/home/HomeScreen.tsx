import { useUser } from '@/hooks/useUser';
import { ManagerHome } from './manager/ManagerHome';
import { TenantHome } from './tenant/TenantHome';

export function HomeScreen() {
  return useUser().role === 'manager' ? <ManagerHome /> : <TenantHome />;
}
