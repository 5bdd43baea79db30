import { Banner, Icon, Row, Text } from '@/components/ui';
import { FREE_LIMITS, type Meter } from '@/domain/plan/catalogue';
import { useFormat } from '@/hooks/useFormat';
import { useEntitlement } from './useEntitlement';
import { METER_NOUNS } from './words';

/** What is left, shown before the user starts on something that will use one. */
export function AllowanceNote({ meter }: { meter: Meter }) {
  const { date } = useFormat();
  const { entitlement } = useEntitlement();
  if (entitlement?.plan !== 'free') return null;

  const { monthLeft, packLeft } = entitlement[meter];
  const things = `${METER_NOUNS[meter]}s`;
  if (monthLeft + packLeft === 0) {
    return (
      <Banner
        tone="gold"
        title={`No free ${things} left this month`}
        message={`They reset on ${date(entitlement.resetsOn, 'dayAndMonth')}. You can start now and add more when you finish.`}
      />
    );
  }
  return (
    <Row>
      <Icon name="sparkles-outline" size={16} tone="gold" />
      <Text variant="small" tone="secondary" grow>
        {`${monthLeft} of ${FREE_LIMITS[meter]} free ${things} left this month`}
        {packLeft > 0 && `, plus ${packLeft} from packs`}
      </Text>
    </Row>
  );
}
