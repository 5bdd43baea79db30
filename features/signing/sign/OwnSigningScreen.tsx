import { useLocalSearchParams } from 'expo-router';
import { EmptyState, goBack, QueryScreen, Screen, toast } from '@/components/ui';
import { hasCode } from '@/domain/errors/AppError';
import { openOwnSigning, signInApp, type SignatureInput } from '@/domain/signing/operations';
import { useOperation } from '@/hooks/useOperation';
import { useRead } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { withShownHash } from './checkedView';
import { SigningDocument } from './SigningDocument';

export function OwnSigningScreen() {
  const { id: leaseId } = useLocalSearchParams<{ id: string }>();
  const query = useRead(['link', 'ownSigning', leaseId], () =>
    call(openOwnSigning, { leaseId }).then(withShownHash),
  );
  const signing = useOperation(signInApp);
  const frame = { title: 'Sign lease', back: `/leases/${leaseId}`, width: 'form' } as const;

  async function sign(signature: SignatureInput) {
    await signing.mutateAsync({ leaseId, ...signature });
    toast.success('You have signed');
    goBack(frame.back);
  }

  if (hasCode(query.error, 'nothing_to_sign') || query.data?.body === null) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="create-outline"
          title="Nothing to sign"
          hint="This lease is not waiting for your signature."
          action={{ label: 'Open the lease', href: frame.back }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen {...frame} query={query}>
      {({ body, ...view }) =>
        body && <SigningDocument page={Screen} view={{ ...view, body }} onSign={sign} />
      }
    </QueryScreen>
  );
}
