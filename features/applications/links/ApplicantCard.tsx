import { Card, Divider, Stack, Text } from '@/components/ui';
import type { Application } from '@/domain/applications/records';
import { findingsOf } from '@/domain/applications/report';
import { StatusBadge } from '../StatusBadge';
import { useIncomeFigures } from '../useIncomeFigures';

/** Cards side by side list the same things in the same order, so that they read across like a table. */
export function ApplicantCard({ application }: { application: Application }) {
  const { id, applicantName, email, form, consent, result } = application;
  const income = useIncomeFigures(application);
  const findings = result
    ? findingsOf(result)
    : [{ label: 'Screening', value: consent ? 'Authorized' : 'Not authorized' }];
  return (
    <Card grow gap="sm" href={`/applications/${id}`}>
      <Text weight="bold" align="left" numberOfLines={1}>
        {applicantName}
      </Text>
      <StatusBadge application={application} />
      <Divider />
      {form ? (
        [...income, ...findings].map(({ label, value }) => (
          <Stack key={label} gap="none">
            <Text variant="small" tone="secondary">
              {label}
            </Text>
            <Text weight="semibold" numeric>
              {value}
            </Text>
          </Stack>
        ))
      ) : (
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {email}
        </Text>
      )}
    </Card>
  );
}
