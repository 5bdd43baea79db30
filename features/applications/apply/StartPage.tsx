import { FormError, submitWith, TextField, useSchemaForm } from '@/components/forms';
import { Button, HeroPage } from '@/components/ui';
import { startApplication } from '@/domain/applications/operations';
import type { Offer } from '@/domain/applications/records';
import { useOperation } from '@/hooks/useOperation';
import { OfferRow } from './OfferRow';

export function StartPage({ token, offer }: { token: string; offer: Offer }) {
  const form = useSchemaForm(startApplication.input, { token, name: '', email: '' });
  const starting = useOperation(startApplication);
  const start = submitWith(form, starting.mutateAsync);

  if (starting.isSuccess) {
    return (
      <HeroPage
        title="Check your inbox"
        subtitle={`Your own link to apply is on its way to ${starting.variables.email}.`}
      >
        <Button variant="secondary" label="Use another address" onPress={starting.reset} />
      </HeroPage>
    );
  }
  return (
    <HeroPage
      title={`Apply to ${offer.lessorName}`}
      subtitle="We will e-mail you a private link, so you can stop and come back."
    >
      <OfferRow offer={offer} />
      <TextField control={form.control} name="name" kind="name" label="Full name" />
      <TextField control={form.control} name="email" kind="email" label="E-mail address" onSubmit={start} />
      <FormError form={form} />
      <Button variant="gold" label="E-mail me my link" needsConnection onPress={start} />
    </HeroPage>
  );
}
