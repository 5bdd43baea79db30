import { managedRequests, UNRESOLVED } from '@/domain/maintenance/queries';
import { useTotals } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

export const useOpenMaintenanceCount = () =>
  useTotals(managedRequests({ managerId: useUser().id, status: UNRESOLVED })).data?.count;
