import { Banner, ListCard, QueryBoundary, Section, Skeleton } from '@/components/ui';
import { STEP_TITLES } from '@/domain/drafting/question';
import type { Lease } from '@/domain/leases/records';
import { listOf, plural } from '@/domain/values/text';
import { FlagNote } from './FlagNote';
import { PaperworkRow } from './PaperworkRow';
import { useReadiness } from './useReadiness';

export function BeforeYouSend({ lease }: { lease: Lease }) {
  return (
    <QueryBoundary query={useReadiness(lease)} skeleton={<Skeleton rows={1} />}>
      {({ version, unanswered, flags, paperwork, open }) =>
        (open.length > 0 || paperwork.length > 0) && (
          <Section
            title="Before you send"
            hint={open.length ? `${plural(open.length, 'thing')} left to do` : 'All done'}
          >
            {unanswered.length > 0 && (
              <Banner
                tone="warning"
                title="Some answers are missing"
                message={`Look over ${listOf(unanswered.map((step) => STEP_TITLES[step]))}.`}
                action={{
                  label: 'Finish the answers',
                  href: `/leases/${lease.id}/answers?step=${unanswered[0]}`,
                }}
              />
            )}
            {flags.map((flag) => (
              <FlagNote key={flag.id} version={version} flag={flag} />
            ))}
            {paperwork.length > 0 && (
              <ListCard>
                {paperwork.map((item) => (
                  <PaperworkRow key={item.id} version={version} item={item} />
                ))}
              </ListCard>
            )}
          </Section>
        )
      }
    </QueryBoundary>
  );
}
