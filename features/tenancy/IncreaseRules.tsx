import { Banner, Text } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { placeOf } from '@/domain/places/place';
import { BASIS_WORDS, type Fact } from '@/domain/places/rules';
import type { increaseLimits } from '@/domain/tenancy/increaseLimits';
import { useLeaseView } from '@/features/rent/useLeaseView';

interface Props {
  lease: Lease;
  limits: ReturnType<typeof increaseLimits>;
  fixDate: (earliest: string) => void;
  fixAmount: (highest: number) => void;
}

const Source = ({ fact: { note, cite, basis } }: { fact: Fact }) => (
  <Text variant="small">{[note, `${cite}.`, `${BASIS_WORDS[basis]}.`].filter(Boolean).join(' ')}</Text>
);

/** The place's notice period and cap, each with a one-tap fix when the change is past it. */
export function IncreaseRules({ lease, limits: { notice, cap }, fixDate, fixAmount }: Props) {
  const { money, date } = useLeaseView(lease);
  const place = placeOf(lease.jurisdiction).name;
  return (
    <>
      {notice ? (
        <Banner
          tone={notice.broken ? 'warning' : 'neutral'}
          icon="calendar-outline"
          title={`${place} asks for ${notice.days} days’ notice`}
          message={`With notice today, an increase can start on ${date(notice.earliest)} at the earliest.`}
          action={notice.broken && { label: 'Move the date', onPress: () => fixDate(notice.earliest) }}
        >
          <Source fact={notice} />
        </Banner>
      ) : (
        <Banner
          tone="neutral"
          message={`The notice period${cap ? ' is' : ' and any cap are'} not checked for this place and kind of lease.`}
        />
      )}
      {cap ? (
        <Banner
          tone={cap.broken ? 'warning' : 'neutral'}
          icon="trending-up-outline"
          title={`${place} caps this rent at ${money(cap.max)}`}
          message={`That is ${cap.percent}% above the rent a year before. The rule is ${cap.rule}.`}
          action={cap.broken && { label: `Use ${money(cap.max)}`, onPress: () => fixAmount(cap.max) }}
        >
          <Source fact={cap} />
        </Banner>
      ) : (
        notice && (
          <Banner
            tone="neutral"
            message={`No cap on increases is on record for ${place}. A city may have its own.`}
          />
        )
      )}
    </>
  );
}
