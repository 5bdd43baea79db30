import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { QueryScreen, toast } from '@/components/ui';
import { finishAutopay } from '@/domain/payments/operations';
import type { BilledLease } from '@/domain/rent/closing';
import { useOperation } from '@/hooks/useOperation';
import { useAutopay } from '../usePaying';
import { WithBilledLease } from '../WithBilledLease';
import { WithPayOptions } from '../WithPayOptions';
import { AutopayForm } from './AutopayForm';
import { AutopayStatus } from './AutopayStatus';

function Autopay({ lease }: { lease: BilledLease }) {
  const leaseId = lease.id;
  const { returned, change } = useLocalSearchParams<{ returned?: string; change?: string }>();
  const { data: autopay, error, refetch } = useAutopay(leaseId);
  const { mutate: finish } = useOperation(finishAutopay);
  useEffect(() => {
    if (returned)
      finish(
        { leaseId },
        {
          onError: toast.error,
          onSettled: () => router.setParams({ returned: undefined, change: undefined }),
        },
      );
  }, [returned, leaseId, finish]);

  const data = autopay === undefined || returned ? undefined : { autopay };
  return (
    <QueryScreen title="Autopay" back="/" width="form" query={{ data, error, refetch }}>
      {({ autopay: current }) =>
        current?.saved && !change ? (
          <AutopayStatus lease={lease} autopay={current} source={current.saved.source} />
        ) : (
          <WithPayOptions title="Autopay" lease={lease}>
            {(payable) => <AutopayForm {...payable} earlier={current} />}
          </WithPayOptions>
        )
      }
    </QueryScreen>
  );
}

export function AutopayScreen() {
  return <WithBilledLease title="Autopay">{(lease) => <Autopay lease={lease} />}</WithBilledLease>;
}
