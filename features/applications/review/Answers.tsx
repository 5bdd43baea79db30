import { Card, DetailRows, ListCard, ListRow, Section, Text } from '@/components/ui';
import type { FinishedForm } from '@/domain/applications/form';
import { incomeNote } from '@/domain/applications/localRules';
import type { Application } from '@/domain/applications/records';
import { useFormat } from '@/hooks/useFormat';
import { useIncomeFigures } from '../useIncomeFigures';

export function Answers({ application, form }: { application: Application; form: FinishedForm }) {
  const format = useFormat();
  const { email, offer, submittedAt } = application;
  const income = [
    ...useIncomeFigures(application),
    { label: 'Source', value: form.incomeSource },
    { label: 'Who can confirm', value: form.incomeContact },
  ];
  const applicant = [
    { label: 'E-mail', value: email },
    { label: 'Phone', value: form.phone },
    { label: 'Preferred start', value: format.date(form.startDate) },
    { label: 'Preferred length', value: `${form.termMonths} months` },
    { label: 'Submitted', value: submittedAt && format.day(submittedAt) },
  ];
  return (
    <>
      <Section title="Income" hint={incomeNote(offer) ?? 'As the applicant states it.'}>
        <Card>
          <DetailRows rows={income} />
        </Card>
      </Section>
      <Section title="Applicant">
        <Card>
          <DetailRows rows={applicant} />
          {form.note ? <Text>“{form.note}”</Text> : null}
        </Card>
      </Section>
      <Section title="History and references">
        <ListCard>
          {form.addresses.map(({ address, stay, landlord }, at) => (
            <ListRow
              key={at}
              icon="home-outline"
              title={address}
              subtitle={landlord ? `${stay} · ${landlord}` : stay}
            />
          ))}
          {form.references.map(({ name, contact }, at) => (
            <ListRow key={at} icon="person-outline" tone="gold" title={name} subtitle={contact} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
