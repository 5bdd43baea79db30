import { router } from 'expo-router';
import { useEffect } from 'react';
import { Button, EmptyState, goBack, QueryBoundary, Screen, Spinner } from '@/components/ui';
import { finishPayment } from '@/domain/payments/operations';
import { paymentAttempts } from '@/domain/payments/records';
import type { BilledLease } from '@/domain/rent/closing';
import { useOperation } from '@/hooks/useOperation';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { PaymentOutcome } from './PaymentOutcome';

/** Reconciles the attempt on mount: the return URL is the same for a paid and a canceled checkout. */
export function PaymentResult({ lease, attemptId }: { lease: BilledLease; attemptId: string }) {
  const homePath = useUser().role === 'tenant' ? '/' : '/renting';
  const attemptQuery = useRecord(paymentAttempts, attemptId, { live: true });
  const { mutate: reconcileAttempt, isIdle, isPending } = useOperation(finishPayment);
  useEffect(() => reconcileAttempt({ attemptId }), [reconcileAttempt, attemptId]);

  const status = attemptQuery.data?.status;
  const spinner = <Spinner label="Checking your payment…" />;
  const unconfirmed = (
    <EmptyState
      icon="help-outline"
      tone="warning"
      title="Not confirmed yet"
      hint="We have not heard from the payment service. If you paid, do not pay again: your receipt will come by e-mail."
      action={{ label: 'Check again', needsConnection: true, onPress: () => reconcileAttempt({ attemptId }) }}
    />
  );

  return (
    <Screen
      title="Pay rent"
      subtitle={lease.title}
      back={homePath}
      width="form"
      footer={
        status === 'failed' || status === 'abandoned' ? (
          <Button variant="gold" label="Try again" onPress={() => router.setParams({ attempt: undefined })} />
        ) : (
          <Button label="Done" onPress={() => goBack(homePath)} />
        )
      }
    >
      <QueryBoundary query={attemptQuery} skeleton={spinner}>
        {(attempt) => {
          if (attempt.status !== 'open') return <PaymentOutcome lease={lease} attempt={attempt} />;
          return isIdle || isPending ? spinner : unconfirmed;
        }}
      </QueryBoundary>
    </Screen>
  );
}
