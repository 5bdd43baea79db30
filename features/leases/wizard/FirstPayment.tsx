import { Banner } from '@/components/ui';
import type { Answers } from '@/domain/drafting/answers';
import { rentTermsOf } from '@/domain/drafting/questions/rent';
import { problemsOf } from '@/domain/drafting/questionsFor';
import { periodsOf } from '@/domain/rent/periods';
import { priceOf } from '@/domain/rent/schedule';
import { useFormat } from '@/hooks/useFormat';

/** Previews the first rent charge when it is prorated. */
export function FirstPayment({ answers }: { answers: Answers }) {
  const { money, date } = useFormat();
  if (problemsOf(answers, 'term').length > 0 || problemsOf(answers, 'rent').length > 0) return null;
  const terms = rentTermsOf(answers);
  const [period] = periodsOf(terms, terms.endDate);
  if (!period) return null;
  const { amount, prorated } = priceOf(terms, period);
  if (!prorated) return null;
  return (
    <Banner
      icon="calculator-outline"
      title={`The first payment is ${money(amount, answers.currency)}`}
      message={`It is prorated for ${date(period.from)} through ${date(period.to)}, and due on the start date.`}
    />
  );
}
