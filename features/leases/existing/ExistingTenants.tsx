import { useFieldArray } from 'react-hook-form';
import { TextField } from '@/components/forms';
import { Button, Card, Section } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { capitalized } from '@/domain/values/text';
import { NO_TENANT, type ExistingProps } from './existingForm';

const MOST_TENANTS = 8;

export function ExistingTenants({ control, leased }: ExistingProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'tenants' });
  const { lessee } = ASSET_WORDS[leased.property.assetType];
  return (
    <Section
      title={`${capitalized(lessee)}s`}
      action={
        fields.length < MOST_TENANTS && {
          label: `Add ${lessee}`,
          icon: 'add',
          onPress: () => append(NO_TENANT),
        }
      }
    >
      {fields.map(({ id }, index) => (
        <Card key={id} label={`${capitalized(lessee)} ${index + 1}`} gap="lg">
          <TextField control={control} name={`tenants.${index}.name`} kind="name" label="Full name" />
          <TextField
            control={control}
            name={`tenants.${index}.email`}
            kind="email"
            label="E-mail"
            hint="For receipts, and to invite them to the app."
            optional
          />
          <TextField control={control} name={`tenants.${index}.phone`} kind="phone" label="Phone" optional />
          {fields.length > 1 && (
            <Button
              compact
              variant="ghost"
              icon="close"
              label={`Remove ${lessee} ${index + 1}`}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
    </Section>
  );
}
