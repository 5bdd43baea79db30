import { Banner, QueryScreen } from '@/components/ui';
import { startAnswers } from '@/domain/drafting/startAnswers';
import { AppError } from '@/domain/errors/AppError';
import { knownFacts } from '@/domain/leases/knownFacts';
import { draftings, leases } from '@/domain/leases/records';
import { renewalAnswers } from '@/domain/leases/renewal';
import { isRenewable } from '@/domain/leases/status';
import { lessors, properties, units } from '@/domain/properties/records';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { readRecord } from '@/lib/records';
import { now } from '@/lib/services';
import { AllowanceNote } from '../../plan/AllowanceNote';
import { CreateDraft } from './CreateDraft';
import { RenewalRent } from './RenewalRent';
import { unfinishedKey } from './Unfinished';
import { useOnceFresh } from './useOnceFresh';
import { useWizard } from './useWizard';
import { Wizard } from './Wizard';

async function readRenewed(leaseId: string) {
  const lease = await readRecord(leases, leaseId);
  if (!lease || !isRenewable(lease)) throw new AppError('not_renewable');
  const [property, unit, lessor, drafting] = await Promise.all([
    readRecord(properties, lease.propertyId),
    readRecord(units, lease.unitId),
    readRecord(lessors, lease.lessorId),
    lease.signedVersionId && !lease.signedElsewhere ? readRecord(draftings, lease.signedVersionId) : null,
  ]);
  return (
    property &&
    unit &&
    lessor && { lease, leased: { property, unit, lessor }, signed: drafting?.answers ?? null }
  );
}

function Renewal({ lease, leased, signed }: NonNullable<Awaited<ReturnType<typeof readRenewed>>>) {
  const wizard = useWizard({
    draftKey: unfinishedKey(lease.id),
    answers: renewalAnswers(startAnswers(knownFacts(leased, useUser(), now())), lease, signed),
    // A lease that came from the wizard has every answer already.
    ...(signed && { page: 'term', reviewed: true }),
    bookmark: { title: `renewing ${lease.title}`, params: { renews: lease.id } },
  });
  const introduction = (
    <>
      <Banner
        icon="refresh-outline"
        message="Filled in from the current lease. Once signed, the renewal takes over its balance and deposit."
      />
      <AllowanceNote meter="generations" />
    </>
  );
  return (
    <Wizard
      wizard={wizard}
      lease={{ unitId: lease.unitId, renewsLeaseId: lease.id }}
      title="Renew lease"
      subtitle={lease.title}
      above={{
        [signed ? 'term' : 'asset']: introduction,
        rent: <RenewalRent wizard={wizard} lease={lease} />,
      }}
      finish={<CreateDraft wizard={wizard} unitId={lease.unitId} renewsLeaseId={lease.id} />}
    />
  );
}

export function RenewalScreen({ leaseId }: { leaseId: string }) {
  const query = useRead(['renewal', leaseId], () => readRenewed(leaseId));
  const { data, error, refetch } = query;
  const fresh = useOnceFresh(leaseId, [query]);
  return (
    <QueryScreen
      title="Renew lease"
      width="form"
      back={`/leases/${leaseId}`}
      query={{ data: fresh ? data : undefined, error, refetch }}
    >
      {(renewed) => <Renewal {...renewed} />}
    </QueryScreen>
  );
}
