import type { ComponentProps } from 'react';
import { Banner } from '@/components/ui';
import type { HomeSummary } from '@/domain/home/summary';
import { sumOf } from '@/domain/values/money';
import { plural } from '@/domain/values/text';

/** What might need doing, most pressing first. */
function stepsFor(summary: HomeSummary): (ComponentProps<typeof Banner> | false | null | undefined)[] {
  const { mostUrgentRequest: request, latestDraft, awaitingSignature, unitCount, leasedCount } = summary;
  const overdue = sumOf(summary.rent, ({ leasesOverdue }) => leasesOverdue);
  const overdueIn = summary.rent.find(({ leasesOverdue }) => leasesOverdue > 0);
  const [ending] = summary.endingSoon;
  return [
    request?.urgency === 'emergency' && {
      tone: 'danger',
      icon: 'construct-outline',
      title: `Emergency at ${request.leaseTitle}`,
      message: request.title,
      action: { label: 'Open the request', href: `/maintenance/${request.id}` },
    },
    overdueIn && {
      tone: 'warning',
      icon: 'time-outline',
      title: `${plural(overdue, 'lease is', 'leases are')} behind on rent`,
      action: { label: 'See who owes', href: `/payments?show=overdue&currency=${overdueIn.currency}` },
    },
    awaitingSignature > 0 && {
      icon: 'create-outline',
      title: `${plural(awaitingSignature, 'lease is', 'leases are')} waiting to be signed`,
      action: { label: 'Track signatures', href: '/leases?status=out_for_signature' },
    },
    ending && {
      icon: 'calendar-outline',
      title: `${ending.title} ends soon`,
      message: 'Renew it, or plan the move-out.',
      action: { label: 'Open the lease', href: `/leases/${ending.id}` },
    },
    latestDraft && {
      icon: 'document-text-outline',
      title: `Your draft for ${latestDraft.title} is not sent yet`,
      action: { label: 'Open the draft', href: `/leases/${latestDraft.id}` },
    },
    leasedCount < unitCount && {
      tone: 'gold',
      icon: 'key-outline',
      title: `${plural(unitCount - leasedCount, 'unit has', 'units have')} no active lease`,
      action: { label: 'Write a lease', href: '/leases/new' },
      secondaryAction: { label: 'Already leased', href: '/leases/existing' },
    },
  ];
}

const ALL_WELL = {
  tone: 'success',
  title: 'All caught up',
  message: 'Everything is leased and no rent is late.',
} as const;

export function NextStep({ summary }: { summary: HomeSummary }) {
  return <Banner {...(stepsFor(summary).find(Boolean) || ALL_WELL)} />;
}
