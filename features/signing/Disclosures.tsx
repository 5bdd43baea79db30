import { Heading, Stack, Text } from '@/components/ui';
import type { Consent } from '@/domain/signing/consent';

export function Disclosures({ consent }: { consent: Consent }) {
  return (
    <Stack>
      {consent.disclosures.map(({ title, text }) => (
        <Stack key={title} gap="none">
          <Heading level={3}>{title}</Heading>
          <Text tone="secondary">{text}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
