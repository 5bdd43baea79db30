import { Badge, Banner, Disclosure, ListCard, ListRow, Row, Section } from '@/components/ui';
import type { Review } from '@/domain/copilot/records';
import { isEssential, topicOf } from '@/domain/copilot/topics';
import { plural } from '@/domain/values/text';

export function MissingClauses({ review: { missing, present, assetType } }: { review: Review }) {
  return (
    <Section title="Missing clauses">
      {missing.length === 0 ? (
        <Banner tone="success" message="Every clause we look for in this kind of lease is there." />
      ) : (
        <ListCard label="Missing clauses">
          {missing.map((id) => (
            <ListRow
              key={id}
              title={topicOf(id).label}
              subtitle={topicOf(id).why}
              trailing={
                isEssential(id, assetType) ? (
                  <Badge label="Essential" tone="warning" />
                ) : (
                  <Badge label="Usual" />
                )
              }
            />
          ))}
        </ListCard>
      )}
      {present.length > 0 && (
        <Disclosure title={`${plural(present.length, 'clause')} found`}>
          <Row wrap>
            {present.map((id) => (
              <Badge key={id} label={topicOf(id).label} tone="success" icon="checkmark" />
            ))}
          </Row>
        </Disclosure>
      )}
    </Section>
  );
}
