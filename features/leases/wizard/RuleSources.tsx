import { Disclosure, ListCard, ListRow } from '@/components/ui';
import { BASIS_WORDS, type Fact, type PlaceRules } from '@/domain/places/rules';

/** Lists the citation and verification level of each rule that the wizard applies. */
export function RuleSources({ rules }: { rules: PlaceRules }) {
  const factsByTitle: Record<string, Fact | undefined> = {
    'Official lease form': rules.officialForm,
    'Deposit limit': rules.depositCap,
    'Returning the deposit': rules.depositReturn,
    'Late fee': rules.lateFee,
    'Grace period': rules.grace,
    'Returned payment fee': rules.returnedPaymentFee,
    'Notice of entry': rules.entryNotice,
    'Notice to end a tenancy': rules.endNotice,
    'Notice of a rent increase': rules.increaseNotice,
    'Limit on rent increases': rules.rentCap,
  };
  return (
    <Disclosure title="Where these rules come from">
      <ListCard>
        {Object.entries(factsByTitle).map(
          ([title, fact]) =>
            fact && (
              <ListRow key={title} title={title} subtitle={`${fact.cite}\n${BASIS_WORDS[fact.basis]}`} />
            ),
        )}
      </ListCard>
    </Disclosure>
  );
}
