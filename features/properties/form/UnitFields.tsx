import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { MoneyField, TextField } from '@/components/forms';
import { Button, Card, Grid, Section } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { PropertyDetails, UnitDetails } from '@/domain/properties/records';
import { labelAfter } from '@/domain/properties/unitLabels';
import { capitalized } from '@/domain/values/text';

export function UnitFields() {
  const { control, getValues, setValue } = useFormContext<PropertyDetails & { units: UnitDetails[] }>();
  const [assetType, currency] = useWatch({ control, name: ['assetType', 'currency'] });
  const { fields, append, remove } = useFieldArray({ control, name: 'units' });
  const { unit } = ASSET_WORDS[assetType];
  const rent = { control, currency, optional: true, suffix: 'a month' };
  if (!unit) return <MoneyField {...rent} name="units.0.marketRent" label="Market rent" />;

  const word = capitalized(unit);
  const several = fields.length > 1;

  function addUnit() {
    if (!getValues('units.0.label')) setValue('units.0.label', `${word} 1`);
    const last = getValues(`units.${fields.length - 1}`);
    append({ label: labelAfter(last.label), marketRent: last.marketRent });
  }

  return (
    <Section
      title={`${word}s`}
      hint={several ? undefined : 'Leave the name empty if you lease it as a whole.'}
    >
      {fields.map(({ id }, position) => {
        const which = several ? ` ${position + 1}` : '';
        return (
          <Card key={id}>
            <Grid>
              <TextField
                control={control}
                name={`units.${position}.label`}
                label={`${word}${which} name`}
                kind="name"
                optional={!several}
              />
              <MoneyField {...rent} name={`units.${position}.marketRent`} label="Market rent" />
            </Grid>
            {several && (
              <Button
                compact
                variant="ghost"
                icon="trash-outline"
                label="Remove"
                aria-label={`Remove ${unit}${which}`}
                onPress={() => remove(position)}
              />
            )}
          </Card>
        );
      })}
      <Button compact variant="secondary" icon="add" label={`Add another ${unit}`} onPress={addUnit} />
    </Section>
  );
}
