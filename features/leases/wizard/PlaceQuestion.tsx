import { SelectInput } from '@/components/forms';
import { Banner } from '@/components/ui';
import { isDwelling, isGoods } from '@/domain/assets/family';
import { localRules } from '@/domain/drafting/localRules';
import { placeOf, regionsOf } from '@/domain/places/place';
import { countryOf } from '@/domain/places/placeCode';
import { useFormat } from '@/hooks/useFormat';
import { RuleSources } from './RuleSources';
import type { WizardState } from './useWizard';

export function PlaceQuestion({ wizard: { answers, change } }: { wizard: WizardState }) {
  const { date } = useFormat();
  const country = placeOf(countryOf(answers.jurisdiction));
  const regions = regionsOf(country.code).map(({ code, name }) => ({ value: code, label: name }));
  const rules = localRules(answers);
  return (
    <>
      <SelectInput
        label="Governing law"
        hint={
          isGoods(answers)
            ? 'The country and currency come from the property.'
            : 'Choose where the premises are. That place’s law applies, whatever a lease says.'
        }
        options={[
          ...regions,
          { value: country.code, label: regions.length ? `${country.name}, elsewhere` : country.name },
        ]}
        value={placeOf(answers.jurisdiction).code}
        onChange={(code) => change('jurisdiction', code)}
      />
      {rules ? (
        <Banner
          icon="library-outline"
          title={`${rules.name} rules as of ${date(rules.asOf)}`}
          message={`Limits appear beside the answers they bind. ${rules.scope ?? 'Cities may add their own.'} No attorney has reviewed them.`}
        />
      ) : (
        <Banner
          tone="neutral"
          title="Not checked for this place"
          message={
            isDwelling(answers)
              ? 'You will get a general lease. Check local limits on deposits, fees and notice yourself.'
              : 'Limits on residential deposits and fees don’t apply here. Check any local rules for this kind of lease.'
          }
        />
      )}
      {rules && <RuleSources rules={rules} />}
    </>
  );
}
