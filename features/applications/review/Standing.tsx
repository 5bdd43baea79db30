import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { isAdverseAction } from '@/domain/applications/decide';
import { convertApplication } from '@/domain/applications/operations';
import type { Application, Decision } from '@/domain/applications/records';
import { useOperation } from '@/hooks/useOperation';
import { useResendLink } from './useResendLink';

const OUTCOMES = { approved: 'Approved', conditional: 'Approved with conditions', declined: 'Declined' };

function Outcome({ application, decision }: { application: Application; decision: Decision }) {
  const converting = useOperation(convertApplication);
  const approved = decision.outcome !== 'declined';
  const notice =
    isAdverseAction(decision) && !application.undelivered && 'The adverse action notice was e-mailed.';

  // Converting again changes nothing, and it drafts anew if the first draft was discarded.
  async function openLease() {
    const { leaseId } = await converting.mutateAsync({ applicationId: application.id });
    router.push(`/leases/${leaseId}`);
  }

  const label = application.leaseId ? 'Open the lease' : 'Convert to tenant and lease';
  return (
    <Banner
      tone={approved ? 'success' : 'neutral'}
      title={OUTCOMES[decision.outcome]}
      message={[decision.message, notice].filter(Boolean).join('\n')}
      action={approved && { label, needsConnection: true, onPress: openLease }}
    />
  );
}

export function Standing({ application }: { application: Application }) {
  const { status, email, undelivered, decision } = application;
  const resend = useResendLink(application, 'Send the link again');
  const owedNotice =
    decision && isAdverseAction(decision) ? ' Give them the notice another way; its text is below.' : '';
  return (
    <>
      {undelivered && (
        <Banner
          tone="danger"
          title="Not delivered"
          message={`The last e-mail has not reached ${email}.${owedNotice}`}
        />
      )}
      {status === 'invited' && (
        <Banner
          icon="time-outline"
          title="Not submitted yet"
          message={`Their link went to ${email}. Their answers appear here once they submit.`}
          action={resend}
        />
      )}
      {decision && <Outcome application={application} decision={decision} />}
    </>
  );
}
