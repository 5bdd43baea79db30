import { useState } from 'react';
import { NumberInput } from '@/components/forms';
import { Banner, Card, DetailRows, Text } from '@/components/ui';
import { increasePercentOf, renewedRent } from '@/domain/calculators/renewal';
import { localRules } from '@/domain/drafting/localRules';
import { rentAmount } from '@/domain/drafting/questions/rent';
import type { Lease } from '@/domain/leases/records';
import { closingRent } from '@/domain/leases/renewal';
import { rentIncreaseCap } from '@/domain/places/moneyLimits';
import { termMonths } from '@/domain/places/tenancy';
import { noticeOfIncrease } from '@/domain/places/timeLimits';
import { useFormat } from '@/hooks/useFormat';
import type { WizardState } from './useWizard';

/** The renewal calculator, tied to the rent below it: either one sets the other. */
export function RenewalRent({ wizard: { answers, answer }, lease }: { wizard: WizardState; lease: Lease }) {
  const format = useFormat();
  const money = (amount: number) => format.money(amount, lease.currency);
  const [current, next] = [closingRent(lease), rentAmount(answers)];
  const [typed, setTyped] = useState({ percent: null as number | null, rent: current });
  const increasePercent = increasePercentOf(current, next);

  const rules = localRules(answers);
  const cap = rules && rentIncreaseCap(rules, { ...lease, rentAmount: current });
  const months = termMonths(lease);
  const notice =
    rules && noticeOfIncrease(rules, { increasePercent, tenancyMonths: months, termMonths: months });
  const overCap = cap !== null && next > cap.max;

  function raiseBy(percent: number | null) {
    const rent = renewedRent(current, percent || 0);
    setTyped({ percent, rent });
    answer({ rentAmount: rent });
  }

  return (
    <>
      <Card label="Renewal calculator" gap="lg">
        <DetailRows rows={[{ label: 'Paid now', value: money(current) }]} />
        <NumberInput
          label="Increase"
          suffix="%"
          decimals={2}
          signed
          placeholder="0"
          value={typed.rent === next ? typed.percent : increasePercent}
          onChange={raiseBy}
        />
        {notice && (
          <Text
            variant="small"
            tone="gold"
          >{`${rules.name}: give ${notice.days} days’ notice of an increase. (${notice.cite})`}</Text>
        )}
      </Card>
      {cap && (
        <Banner
          tone={overCap ? 'warning' : 'neutral'}
          message={`${rules.name} limits most increases to ${cap.rule}: at most ${money(cap.max)} here. ${cap.note ?? ''} (${cap.cite})`}
          action={
            overCap && { label: `Set to ${money(cap.max)}`, onPress: () => answer({ rentAmount: cap.max }) }
          }
        />
      )}
    </>
  );
}
