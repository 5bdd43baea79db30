import { FormError, submitWith, TextField, useSchemaForm } from '@/components/forms';
import { Banner, Button, HeroPage, Text } from '@/components/ui';
import { requestSignedCopies } from '@/domain/signing/operations';
import { useOperation } from '@/hooks/useOperation';

const DEAD_LINK = {
  title: 'This link no longer works',
  subtitle: 'If you still have to sign, use the newest e-mail you were sent, or ask the sender for another.',
};

export function NewLinkPage({ hadLink }: { hadLink: boolean }) {
  const form = useSchemaForm(requestSignedCopies.input, { email: '' });
  const asking = useOperation(requestSignedCopies);
  const ask = submitWith(form, asking.mutateAsync);
  return (
    <HeroPage {...(hadLink ? DEAD_LINK : { title: 'Get your signed lease' })}>
      <Text>
        Once everyone has signed, we can send the PDF and a new link to the address you signed with.
      </Text>
      <TextField control={form.control} name="email" kind="email" label="E-mail address" onSubmit={ask} />
      <FormError form={form} />
      {asking.isSuccess && (
        <Banner
          tone="success"
          title="Check your inbox"
          message={`If ${asking.variables.email} has signed a completed lease, it is on its way there.`}
        />
      )}
      <Button label="Send my signed lease" needsConnection onPress={ask} />
    </HeroPage>
  );
}
