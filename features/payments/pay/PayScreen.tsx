import { useLocalSearchParams } from 'expo-router';
import { WithBilledLease } from '../WithBilledLease';
import { WithPayOptions } from '../WithPayOptions';
import { PayForm } from './PayForm';
import { PaymentResult } from './PaymentResult';

/** Shows the form, or the result of the checkout that the `attempt` route parameter names. */
export function PayScreen() {
  const { attempt: attemptId } = useLocalSearchParams<{ attempt?: string }>();
  return (
    <WithBilledLease title="Pay rent">
      {(lease) =>
        attemptId ? (
          <PaymentResult key={attemptId} lease={lease} attemptId={attemptId} />
        ) : (
          <WithPayOptions title="Pay rent" lease={lease}>
            {(payable) => <PayForm {...payable} />}
          </WithPayOptions>
        )
      }
    </WithBilledLease>
  );
}
