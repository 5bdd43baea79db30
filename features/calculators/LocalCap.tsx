import { Banner } from '@/components/ui';
import { incomeNote } from '@/domain/applications/localRules';
import type { CalculatorInputs, CalculatorKind } from '@/domain/calculators/records';
import { rentIncreaseCap } from '@/domain/places/moneyLimits';
import { rulesFor } from '@/domain/places/residentialRules';
import type { Property } from '@/domain/properties/records';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  kind: CalculatorKind;
  property: Property;
  inputs: CalculatorInputs;
}

export function LocalCap({ kind, property, inputs: { rent, increasePercent } }: Props) {
  const format = useFormat();
  if (kind === 'affordability') {
    const note = incomeNote(property);
    return note ? <Banner tone="warning" title="A local limit applies" message={note} /> : null;
  }

  const { currency } = property;
  const rules = kind === 'renewal' ? rulesFor(property) : null;
  const cap = rules && rent && rent > 0 ? rentIncreaseCap(rules, { rentAmount: rent, currency }) : null;
  if (!rules || !cap) return null;
  const over = (increasePercent ?? 0) > cap.percent;
  return (
    <Banner
      tone={over ? 'warning' : 'info'}
      title={over ? `Over ${rules.name}’s cap` : `${rules.name} caps increases`}
      message={`Unless the home is exempt, the limit is ${cap.rule}: at most ${format.money(cap.max, currency)} (${cap.cite}).`}
    />
  );
}
