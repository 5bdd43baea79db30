import type { ComponentProps } from 'react';
import { Banner, type Action } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { renewalsOf } from '@/domain/leases/queries';
import { LEASE_STATUSES, type Lease, type LeaseStatus } from '@/domain/leases/records';
import { isSigned } from '@/domain/leases/status';
import type { Signer } from '@/domain/signing/records';
import { daysBetween, todayIn } from '@/domain/values/dates';
import { plural } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { useRows } from '@/hooks/useRecords';
import { now } from '@/lib/services';
import { useNextSigner } from '../../signing/useSigners';
import { STATUS_LOOKS } from '../LeaseStatusBadge';
import { currentEnd } from '../leaseWords';

const ENDING_SOON_DAYS = 60;
const NOT_VOIDED = LEASE_STATUSES.filter((status) => status !== 'voided');

function describeTurn(nextSigner: Signer | undefined) {
  if (!nextSigner) return 'Each signer gets a link in turn.';
  if (nextSigner.inApp) return 'It is your turn to sign.';
  if (nextSigner.delivery === 'refused') return `The link did not reach ${nextSigner.name}.`;
  return `Waiting for ${nextSigner.name} to sign.`;
}

/** The lease's status and its next action. */
export function StatusBanner({ lease, hasUnsent }: { lease: Lease; hasUnsent: boolean }) {
  const { id, managerId, status, latestVersionNumber: latest } = lease;
  const { date } = useFormat();
  const [renewal] =
    useRows(isSigned(lease) ? renewalsOf({ managerId, renewsLeaseId: id, status: NOT_VOIDED }) : null, {
      limit: 1,
    }).data ?? [];
  const end = currentEnd(lease);
  const daysLeft = end ? daysBetween(todayIn(lease.timeZone, now()), end) : Infinity;
  const endsSoon = daysLeft <= ENDING_SOON_DAYS && !lease.renewedByLeaseId && !lease.billing?.movingOut;

  const send: Action = { label: 'Send for signature', href: `/leases/${id}/send` };
  const nextSigner = useNextSigner(lease);
  const signNow: Action | undefined = nextSigner?.inApp
    ? { label: 'Sign now', icon: 'create-outline', needsConnection: true, href: `/leases/${id}/sign` }
    : undefined;
  const [firstTenantId] = lease.tenantIds;
  const inviteTenant: Action | undefined =
    firstTenantId && lease.memberIds.length === 0
      ? { label: `Invite the ${ASSET_WORDS[lease.assetType].lessee}`, href: `/tenants/${firstTenantId}` }
      : undefined;
  const openRenewal =
    renewal && ({ label: 'Open the renewal', href: `/leases/${renewal.id}` } satisfies Action);
  const banners: Record<LeaseStatus, ComponentProps<typeof Banner>> = {
    draft: {
      icon: 'create-outline',
      title: `Draft v${latest}`,
      message: 'Only you can see it until you send it.',
      action: send,
    },
    out_for_signature: {
      icon: 'paper-plane-outline',
      message: hasUnsent
        ? `Draft v${latest} is not sent. The version that you sent is still the one being signed.`
        : describeTurn(nextSigner),
      action: signNow,
      secondaryAction: hasUnsent && { ...send, label: `Send v${latest} instead` },
    },
    signed: {
      icon: 'ribbon-outline',
      message: `Starts on ${date(lease.startDate, 'long')}.`,
      action: openRenewal ?? inviteTenant,
    },
    active: {
      ...(endsSoon && {
        tone: 'warning',
        icon: 'time-outline',
        title: daysLeft > 0 ? `Ends in ${plural(daysLeft, 'day')}` : 'Ends today',
      }),
      message: end ? `Runs through ${date(end, 'long')}.` : 'Runs until either side ends it.',
      action: openRenewal ?? (endsSoon && { label: 'Renew', href: `/leases/new?renews=${id}` }),
    },
    ended: {
      icon: 'flag-outline',
      message: end ? `Its last day was ${date(end, 'long')}.` : undefined,
      action: openRenewal,
    },
    voided: { icon: 'close-circle-outline', message: 'It was abandoned before it began.' },
  };
  const { label, tone } = STATUS_LOOKS[status];
  return (
    <Banner
      tone={tone}
      title={lease.signedElsewhere ? `${label} · signed elsewhere` : label}
      {...banners[status]}
    />
  );
}
