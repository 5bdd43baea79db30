import { entitlementOf } from '@/domain/plan/entitlement';
import { plans } from '@/domain/plan/records';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { now } from '@/lib/services';

/** What the account may do, for explaining only: the server decides. */
export function useEntitlement() {
  const { data, error, refetch } = useRecord(plans, useUser().id);
  return { entitlement: data === undefined ? undefined : entitlementOf(data, now()), error, refetch };
}
