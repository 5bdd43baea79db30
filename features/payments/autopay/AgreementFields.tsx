import { useWatch } from 'react-hook-form';
import { CheckboxField, MoneyField, useSchemaForm } from '@/components/forms';
import { autopayWording } from '@/domain/payments/autopay';
import { autopayAgreementSchema } from '@/domain/payments/operations';
import type { Rail } from '@/domain/payments/rails';
import type { BilledLease } from '@/domain/rent/closing';
import type { Minor } from '@/domain/values/money';
import { useFormat } from '@/hooks/useFormat';

export const useAgreementForm = (rail: Rail | undefined, limit: Minor) =>
  useSchemaForm(autopayAgreementSchema, { rail, limit, agreed: false });

interface Props {
  form: ReturnType<typeof useAgreementForm>;
  lease: BilledLease;
  ownerName: string;
}

export function AgreementFields({ form, lease: { billing, currency }, ownerName }: Props) {
  const { money } = useFormat();
  const [rail, limit] = useWatch({ control: form.control, name: ['rail', 'limit'] });
  const rent = billing.next?.amount ?? 0;
  const whenShort =
    billing.onlinePayments === 'full' ? 'autopay would take nothing' : 'the rest must be paid another way';
  const hint =
    limit > 0 && limit < rent
      ? `That is below the next rent of ${money(rent, currency)}, so ${whenShort}.`
      : 'Autopay never takes more than this at one time. Roommates can each set their share.';
  return (
    <>
      <MoneyField
        control={form.control}
        name="limit"
        label="Limit"
        currency={currency}
        hint={hint}
        onChange={() => form.setValue('agreed', false)}
      />
      <CheckboxField
        control={form.control}
        name="agreed"
        label={autopayWording({ owner: ownerName, rail, limit: limit || 0, currency })}
      />
    </>
  );
}
