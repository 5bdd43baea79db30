import { Card, Disclosure, Section, Text } from '@/components/ui';
import { recordsOfApplication } from '@/domain/applications/queries';
import type { Application } from '@/domain/applications/records';
import { useFormat } from '@/hooks/useFormat';
import { useRows } from '@/hooks/useRecords';

const TITLES = {
  consent: 'Screening authorization',
  withdrawal: 'Authorization withdrawn',
  certification: 'Your certification of purpose',
  notice: 'Adverse action notice',
};

export function Records({ application: { id, managerId } }: { application: Application }) {
  const format = useFormat();
  const { data } = useRows(recordsOfApplication({ managerId, applicationId: id }), { limit: 20, live: true });
  if (!data?.length) return null;
  return (
    <Section title="On record">
      <Card gap="xs">
        {data.map(({ id, kind, name, at, wording }) => (
          <Disclosure key={id} title={TITLES[kind]}>
            <Text variant="small" weight="semibold">
              {name}, {format.instant(at)}
            </Text>
            <Text selectable variant="small" tone="secondary">
              {wording.replaceAll('\n', '\n\n')}
            </Text>
          </Disclosure>
        ))}
      </Card>
    </Section>
  );
}
