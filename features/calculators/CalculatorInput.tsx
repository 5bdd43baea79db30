import { ChoiceInput, DateInput, MoneyInput, NumberInput } from '@/components/forms';
import type { CalculatorField } from '@/domain/calculators/calculator';

type Value = string | number | null | undefined;

interface Props {
  field: CalculatorField;
  currency: string;
  value: Value;
  onChange: (value: Value) => void;
}

const FEE_TYPES = [
  { value: 'percent', label: 'Percent' },
  { value: 'flat', label: 'Flat' },
];

export function CalculatorInput({ field: { name, type, ...labels }, currency, value, onChange }: Props) {
  const text = { ...labels, onChange, value: typeof value === 'string' ? value : null };
  const figure = { ...labels, onChange, value: typeof value === 'number' ? value : null };
  switch (type) {
    case 'date':
      return <DateInput {...text} />;
    case 'feeType':
      return <ChoiceInput {...text} options={FEE_TYPES} />;
    case 'percent':
      return <NumberInput {...figure} decimals={2} suffix="%" signed={name === 'increasePercent'} />;
    case 'days':
      return <NumberInput {...figure} suffix="days" />;
    default:
      return <MoneyInput {...figure} currency={currency} />;
  }
}
